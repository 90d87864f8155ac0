import type { ShoppingItem } from '@morocota/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { checkItem, deleteItems, describeItem } from '~/entity/shopping-item';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText, Icon, SwipeToDelete, Touchable } from '~/shared/ui';

export const ItemRow = memo(function ItemRow({
  item,
  vesTotal,
}: {
  item: ShoppingItem;
  vesTotal: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormatters();
  const { name, checked } = item;
  const tone = checked ? 'content-secondary' : 'content';
  const description = describeItem(item, language);
  const totalText = vesTotal ? formatMoney(vesTotal, 'VES') : '—';

  return (
    <SwipeToDelete name={name} onDelete={() => deleteItems(({ id }) => id === item.id)}>
      {(accessibilityProps) => (
        <>
          <Touchable
            className="-ml-3 w-12 items-center justify-center self-stretch"
            role="checkbox"
            aria-label={name}
            aria-checked={checked}
            onPress={() => checkItem(item, !checked)}>
            <Icon
              name={checked ? 'checkbox' : 'square-outline'}
              tone={checked ? 'accent' : 'content-secondary'}
              size={24}
            />
          </Touchable>
          <Touchable
            className="flex-1 flex-row items-center gap-2 py-2.5"
            aria-label={t('shopping.editItem', { name })}
            aria-valuetext={`${description}, ${totalText}`}
            onPress={() => router.navigate(`/item?id=${item.id}`)}
            {...accessibilityProps}>
            <View className="flex-1">
              <AppText
                variant="label"
                tone={tone}
                className={checked ? 'line-through' : 'no-underline'}>
                {name}
              </AppText>
              <AppText variant="caption">{description}</AppText>
            </View>
            <AmountText size="small" align="right" tone={tone} className="w-2/5">
              {totalText}
            </AmountText>
          </Touchable>
        </>
      )}
    </SwipeToDelete>
  );
});

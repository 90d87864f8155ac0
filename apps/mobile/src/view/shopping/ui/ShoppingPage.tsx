import { getShoppingTotal, PRICE_CURRENCIES, type ShoppingItem } from '@morocota/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useRateSelection, useRateSnapshot } from '~/entity/rate';
import { deleteItems, shoppingStore } from '~/entity/shopping-item';
import { useTranslation } from '~/shared/i18n';
import { Button, DeleteButton, EmptyState, IconButton, Screen, StorageNotice } from '~/shared/ui';
import { ItemRow } from './ItemRow';
import { ListTotals } from './ListTotals';

export function ShoppingPage(): ReactNode {
  const { t } = useTranslation();
  const { items, budget, rateChoice } = shoppingStore.useValue();
  const selection = useRateSelection(useRateSnapshot(), rateChoice, PRICE_CURRENCIES);

  function renderItem({ item }: { item: ShoppingItem }): ReactElement {
    return (
      <ItemRow item={item} vesTotal={item.price && getShoppingTotal([item], 'VES', selection)} />
    );
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.shopping')}
      headerAction={
        <IconButton
          icon="cash-outline"
          label={t('shopping.budget')}
          onPress={() => router.navigate('/budget')}
        />
      }
      footer={
        <View className="flex-row gap-2.5">
          <Button
            className="flex-1"
            variant="secondary"
            icon="barcode-outline"
            label={t('shopping.scan')}
            onPress={() => router.navigate('/scanner')}
          />
          <Button
            className="flex-1"
            icon="add"
            label={t('shopping.add')}
            onPress={() => router.navigate('/item')}
          />
        </View>
      }>
      <View className="gap-2 px-5">
        <StorageNotice store={shoppingStore} />
        {(items.length > 0 || budget) && (
          <ListTotals items={items} budget={budget} selection={selection} />
        )}
      </View>
      <FlatList
        contentContainerClassName="grow"
        data={items}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title={t('shopping.noneTitle')}
            message={t('shopping.noneMessage')}
          />
        }
        ListFooterComponent={
          <View className="px-5 pt-3">
            {items.some(({ checked }) => checked) && (
              <DeleteButton
                label={t('shopping.clearChecked')}
                name={t('shopping.checkedItems')}
                onDelete={() => deleteItems(({ checked }) => checked)}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

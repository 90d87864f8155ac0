import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { customRateStore, useCustomRateOptions } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { Button, EmptyState, MenuRow, RowGroup, Screen, StorageNotice } from '~/shared/ui';

export function CustomRatesPage(): ReactNode {
  const { t } = useTranslation();
  const options = useCustomRateOptions(customRateStore.useValue());

  return (
    <Screen
      title={t('tools.custom.title')}
      footer={
        <Button
          icon="add"
          label={t('tools.custom.add')}
          onPress={() => router.navigate('/custom-rates/edit')}
        />
      }>
      <StorageNotice store={customRateStore} />
      {options.length === 0 ? (
        <EmptyState
          icon="storefront-outline"
          title={t('tools.custom.noneTitle')}
          message={t('tools.custom.noneMessage')}
        />
      ) : (
        <RowGroup>
          {options.map(({ value: id, label, description }) => (
            <MenuRow
              key={id}
              label={label}
              description={description}
              onPress={() => router.navigate(`/custom-rates/edit?id=${id}`)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

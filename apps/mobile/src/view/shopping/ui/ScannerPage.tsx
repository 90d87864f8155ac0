import type { ItemFields, ShoppingItem } from '@morocota/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  addKnownProduct,
  describeItem,
  knownProductStore,
  saveItem,
  shoppingStore,
} from '~/entity/shopping-item';
import { useFormatters, useTranslation } from '~/shared/i18n';
import {
  Button,
  playHaptic,
  Screen,
  SectionTitle,
  showToast,
  StorageNotice,
  useDiscardGuard,
} from '~/shared/ui';
import { useItemForm } from '../model/useItemForm';
import { CameraPanel } from './CameraPanel';
import { ItemFormFields } from './ItemFormFields';

/** A known barcode is added at once. A new one asks for its name and price, with the camera still on. */
export function ScannerPage(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const form = useItemForm();
  const [newItem, setNewItem] = useState<Omit<ShoppingItem, keyof ItemFields> | null>(null);
  const { dialog } = useDiscardGuard(form.formState.isDirty);

  function announceItem(item: ShoppingItem): void {
    showToast(t('shopping.added', { item: `${item.name}, ${describeItem(item, language)}` }));
  }

  function handleBarcode(barcode: string): void {
    if (newItem) return;
    playHaptic();
    const product = knownProductStore.getValue().find((candidate) => candidate.barcode === barcode);
    if (product) announceItem(addKnownProduct(product));
    else setNewItem({ id: randomUUID(), barcode, checked: false });
  }

  function closeForm(): void {
    form.reset({ ...form.formState.defaultValues, currency: form.getValues('currency') });
    setNewItem(null);
  }

  function submitItem(item: ShoppingItem): void {
    saveItem(item);
    announceItem(item);
    closeForm();
  }

  return (
    <Screen
      title={t('shopping.scan')}
      footer={
        newItem ? (
          <Button
            label={t('common.save')}
            onPress={form.handleSubmit((fields) => submitItem({ ...newItem, ...fields }))}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('shopping.manualEntry')}
            onPress={() => router.navigate('/item')}
          />
        )
      }>
      <StorageNotice store={shoppingStore} />
      <StorageNotice store={knownProductStore} />
      <CameraPanel isCompact={newItem !== null} onBarcode={handleBarcode} />
      {newItem && (
        <FormProvider {...form}>
          <SectionTitle
            title={t('shopping.newTitle')}
            action={{ label: t('common.cancel'), onPress: closeForm }}
          />
          <ItemFormFields isNew />
        </FormProvider>
      )}
      {dialog}
    </Screen>
  );
}

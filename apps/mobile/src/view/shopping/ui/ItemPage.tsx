import type { ItemFields } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { deleteItems, saveItem, shoppingStore } from '~/entity/shopping-item';
import { useTranslation } from '~/shared/i18n';
import { useEntryId } from '~/shared/lib/useEntryId';
import { Button, DeleteButton, Screen, useDiscardGuard } from '~/shared/ui';
import { useItemForm } from '../model/useItemForm';
import { ItemFormFields } from './ItemFormFields';

export function ItemPage(): ReactNode {
  const { t } = useTranslation();
  const id = useEntryId();
  const [item] = useState(() =>
    shoppingStore.getValue().items.find((candidate) => candidate.id === id)
  );
  const form = useItemForm(item);
  const { dialog, closeScreen } = useDiscardGuard(form.formState.isDirty);

  function submitItem(fields: ItemFields): void {
    saveItem({ id, barcode: null, checked: false, ...item, ...fields });
    closeScreen();
  }

  function handleDelete(): void {
    deleteItems((candidate) => candidate.id === id);
    closeScreen();
  }

  return (
    <Screen
      title={t(item ? 'shopping.editTitle' : 'shopping.newTitle')}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(submitItem)} />}>
      <FormProvider {...form}>
        <ItemFormFields isNew={!item} />
      </FormProvider>
      {item && <DeleteButton name={item.name} onDelete={handleDelete} />}
      {dialog}
    </Screen>
  );
}

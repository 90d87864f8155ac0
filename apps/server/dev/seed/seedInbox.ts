import { addDays, getCaracasDate, getCaracasDayEnd } from '@morocota/core';
import type { Dependencies } from '../../src/dependencies';
import { insertInboxItem, selectInboxItems, type InboxItemDraft } from '../../src/inbox/queries';

export async function seedInbox({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const items: InboxItemDraft[] = [
    {
      kind: 'notification',
      title: 'El lunes es feriado bancario',
      body: 'La tasa BCV del viernes en la tarde vale hasta el martes.',
      titleEn: 'Monday is a bank holiday',
      bodyEn: 'The BCV rate of Friday afternoon applies until Tuesday.',
    },
    {
      kind: 'coupon',
      title: '10 % en el Autolavado de Ejemplo',
      body: 'Muestra el código en la caja.',
      titleEn: '10% off at the Sample Car Wash',
      bodyEn: 'Show the code at the till.',
      code: 'EJEMPLO10',
      expiresAt: getCaracasDayEnd(addDays(getCaracasDate(now), 30)),
    },
    {
      kind: 'release',
      title: 'Morocota 1.0',
      body: 'Tasas, gasolina, pagos y compras en una sola app.',
      bodyEn: 'Rates, fuel, payments and shopping in one app.',
    },
  ];
  const storedItems = await selectInboxItems(pool, 'es', now);
  for (const item of items) {
    if (!storedItems.some(({ kind }) => kind === item.kind)) await insertInboxItem(pool, item, now);
  }
}

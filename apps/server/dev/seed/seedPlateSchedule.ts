import { addDays, getCaracasDate } from '@morocota/core';
import type { Dependencies } from '../../src/dependencies';
import { insertPlatePublication } from '../../src/plate-schedule/queries';

const TACHIRA_DIGITS_BY_DAY = [[3, 4], [5, 6], []];

export async function seedPlateSchedule({ pool, clock }: Dependencies): Promise<void> {
  for (const [dayIndex, digits] of TACHIRA_DIGITS_BY_DAY.entries()) {
    await insertPlatePublication(pool, {
      date: addDays(getCaracasDate(clock.getNow()), dayIndex),
      areaCode: 'VE20',
      digits,
    });
  }
}

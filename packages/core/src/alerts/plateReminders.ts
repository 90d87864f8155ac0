import { getRefuelVerdict, type PlateDay } from '../fuel';
import { getCaracasDayStart, HOUR_MS } from '../time';

const REMINDER_HOUR = 6;

export function listPlateReminders(
  schedule: readonly PlateDay[],
  plateDigit: number | null,
  now: Date
): { day: PlateDay; deliverAt: Date }[] {
  return schedule
    .filter((day) => getRefuelVerdict(day, plateDigit) === 'allowed')
    .map((day) => ({
      day,
      deliverAt: new Date(getCaracasDayStart(day.date).getTime() + REMINDER_HOUR * HOUR_MS),
    }))
    .filter(({ deliverAt }) => deliverAt > now);
}

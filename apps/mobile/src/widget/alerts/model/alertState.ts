import { plateScheduleSchema } from '@morocota/core';
import { z } from 'zod';
import type { Settings } from '~/shared/settings';
import { createPersistedStore } from '~/shared/storage';

export const alertStateStore = createPersistedStore({
  key: 'alert-state',
  version: 1,
  schema: z.object({
    gap: z.object({ thresholdPct: z.string(), isArmed: z.boolean() }).nullable(),
    lastValueDate: z.string().nullable(),
    /** Lets reminders be rescheduled offline. */
    plateSchedule: plateScheduleSchema,
  }),
  initialValue: { gap: null, lastValueDate: null, plateSchedule: [] },
  isCache: true,
});

export function hasRateAlerts(settings: Settings): boolean {
  return settings.gapAlertPct !== null || settings.isNewRateAlertEnabled;
}

import { MINUTE_MS } from '@morocota/core';
import { useCallback } from 'react';
import { useRatesQuery } from '~/entity/rate';
import { useClockTicks } from '~/shared/clock';
import { useForegroundEffect } from '~/shared/lib/useForegroundEffect';
import { refreshLocation } from '~/shared/location';
import { useServices } from '~/shared/services';
import { useAlertEffects } from '~/widget/alerts';

/** The work that runs on every screen. It is a leaf, so that its updates render nothing else. */
export function AppEffects(): null {
  const { location } = useServices();
  useClockTicks();
  useRatesQuery(MINUTE_MS);
  useForegroundEffect(useCallback(() => refreshLocation(location), [location]));
  useAlertEffects();
  return null;
}

import { Decimal } from '../money';
import { getGapPercent, type ResolvedRates } from '../rates';

const REARM_MARGIN_POINTS = 1;

export interface GapAlertState {
  thresholdPct: string;
  isArmed: boolean;
}

/**
 * Returns the next state, and the gap when the alert fires. A new threshold that the gap already
 * exceeds starts disarmed, because nothing was crossed.
 */
export function evaluateGapAlert(
  state: GapAlertState | null,
  thresholdPct: string | null,
  { USD_OFF, USD_P2P }: ResolvedRates
): { state: GapAlertState | null; alertGapPercent: string | null } {
  if (!thresholdPct) return { state: null, alertGapPercent: null };
  if (!USD_OFF || !USD_P2P || USD_OFF.isStale || USD_P2P.isStale)
    return { state, alertGapPercent: null };

  const gapPercent = getGapPercent(USD_OFF.vesPerUnit, USD_P2P.vesPerUnit);
  const excessPoints = Decimal(gapPercent).minus(thresholdPct);
  const isBelow = excessPoints.lt(0);
  if (state?.thresholdPct !== thresholdPct)
    return { state: { thresholdPct, isArmed: isBelow }, alertGapPercent: null };

  const isArmed = state.isArmed ? isBelow : excessPoints.lte(-REARM_MARGIN_POINTS);
  return {
    state: { thresholdPct, isArmed },
    alertGapPercent: state.isArmed && !isBelow ? gapPercent : null,
  };
}

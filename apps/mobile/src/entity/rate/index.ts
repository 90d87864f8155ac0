export { customRateStore } from './model/customRateStore';
export { RATE_PAIRS } from './model/ratePairs';
export {
  getRateChoice,
  useRateSelection,
  type RateChoice,
  type RateSelection,
} from './model/rateSelection';
export {
  getCurrentRates,
  rateStore,
  refreshRates,
  useRates,
  useRatesQuery,
} from './model/rateStore';
export { useDailyHistory } from './model/useRateHistoryQuery';
export { useRateSnapshot, type RateSnapshot } from './model/useRateSnapshot';
export { RateCaption } from './ui/RateCaption';
export { RateChip, type RateControlProps } from './ui/RateChip';
export { StaleBadge } from './ui/StaleBadge';
export { buildRateSeries } from './model/buildRateSeries';
export { useCustomRateOptions } from './model/useCustomRateOptions';
export { GapText } from './ui/GapText';
export { BasisToggle } from './ui/BasisToggle';
export { usePastRatePoints } from './model/usePastRatePoints';

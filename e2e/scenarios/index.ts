import { RATE_SCENARIOS } from './rates';

export const SCENARIOS = [...RATE_SCENARIOS];

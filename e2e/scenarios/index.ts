import { FUEL_SCENARIOS } from './fuel';
import { RATE_SCENARIOS } from './rates';

export const SCENARIOS = [...RATE_SCENARIOS, ...FUEL_SCENARIOS];

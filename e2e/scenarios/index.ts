import { FUEL_SCENARIOS } from './fuel';
import { PAYMENT_SCENARIOS } from './payments';
import { RATE_SCENARIOS } from './rates';

export const SCENARIOS = [...RATE_SCENARIOS, ...FUEL_SCENARIOS, ...PAYMENT_SCENARIOS];

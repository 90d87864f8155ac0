import { FUEL_SCENARIOS } from './fuel';
import { MENU_SCENARIOS } from './menu';
import { OPERATOR_SCENARIOS } from './operator';
import { PAYMENT_SCENARIOS } from './payments';
import { RATE_SCENARIOS } from './rates';
import { TOOL_SCENARIOS } from './tools';

export const SCENARIOS = [
  ...RATE_SCENARIOS,
  ...FUEL_SCENARIOS,
  ...PAYMENT_SCENARIOS,
  ...TOOL_SCENARIOS,
  ...MENU_SCENARIOS,
  ...OPERATOR_SCENARIOS,
];

export const EXAMPLE_RATES = {
  USD_OFF: '40',
  USD_P2P: '50',
  EUR: '44',
  COP: '0.01',
  CLP: '0.04',
  USDT: '50',
};

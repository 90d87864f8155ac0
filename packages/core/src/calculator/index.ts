export * from './calculatorRate';
export * from './crossRates';
export * from './expression';
export * from './keypad';

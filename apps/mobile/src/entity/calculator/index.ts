export { calculatorStore, updateCalculator, useCalculatorPair } from './model/calculatorStore';
export { useRateDateStore } from './model/rateDateStore';

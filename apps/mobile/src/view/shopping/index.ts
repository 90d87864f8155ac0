export { ShoppingPage } from './ui/ShoppingPage';
export { ItemPage } from './ui/ItemPage';
export { BudgetPage } from './ui/BudgetPage';
export { ScannerPage } from './ui/ScannerPage';

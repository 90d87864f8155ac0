export { describeItem } from './model/describeItem';
export {
  addKnownProduct,
  checkItem,
  deleteItems,
  knownProductStore,
  saveItem,
  shoppingStore,
  updateShoppingList,
} from './model/shoppingStore';

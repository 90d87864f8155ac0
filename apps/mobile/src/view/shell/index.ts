export { RootLayout } from './ui/RootLayout';
export { TabsLayout } from './ui/TabsLayout';
export { hydrateStores } from './model/persistedStores';

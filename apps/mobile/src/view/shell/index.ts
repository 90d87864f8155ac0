export { RootLayout } from './ui/RootLayout';
export { TabsLayout } from './ui/TabsLayout';

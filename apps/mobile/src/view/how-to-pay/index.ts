export { HowToPayPage } from './ui/HowToPayPage';

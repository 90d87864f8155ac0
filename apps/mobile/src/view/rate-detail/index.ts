export { RateDetailSheet } from './ui/RateDetailSheet';

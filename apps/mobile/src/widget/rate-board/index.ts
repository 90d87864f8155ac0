export { RateBoard } from './ui/RateBoard';

export { AskScreen } from './AskScreen';

export { NumberScreen } from './NumberScreen';

export { CallLayer } from './CallLayer';

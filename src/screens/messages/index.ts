export { MessagesScreen } from './MessagesScreen';
export { ThreadDetail } from './ThreadDetail';

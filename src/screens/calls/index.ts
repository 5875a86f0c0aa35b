export { CallsScreen } from './CallsScreen';
export { GuestPreviewScreen } from './GuestPreviewScreen';
export { JoinByLinkScreen } from './JoinByLinkScreen';
export { NewRoomScreen } from './NewRoomScreen';
export { RoomDetail } from './RoomDetail';

import type { Peer, RoomState } from './roomState';

// The app and the join page word these alike: each is a key in locales/*/room.json.

/** What a person's tile says in place of their picture, if anything. */
export function tileNotice({ status }: Peer) {
  if (status === 'connecting' || status === 'reconnecting') return status;

  return status === 'failed' ? 'cannotConnect' : null;
}

export function connectionNotice({ reconnecting, peers }: RoomState) {
  if (reconnecting) return 'reconnecting';

  return peers.some((peer) => peer.weak && peer.status === 'connected') ? 'weakConnection' : null;
}

import { createRoomCall } from '@farline/common/calls/room/roomCall';

/** The real room engine on a fake device, with what its user would notice. */
export function createVisitor(device, backend, slug) {
  const tokenMemory = { recall: () => null, remember() {} };
  const call = createRoomCall({ ...device, ...backend, tokenMemory }, slug);

  const state = call.store.getState;
  const peer = (name) => state().peers.find((one) => one.name === name);

  return {
    ...device,
    call,
    state,
    peer,
    sees: (name) => peer(name)?.videoTrack?.playing(),
    hears: (name) => peer(name)?.audioTrack?.playing() === 'microphone',
    chat: () => state().chat.map(({ authorName, text }) => `${authorName}: ${text}`),
  };
}

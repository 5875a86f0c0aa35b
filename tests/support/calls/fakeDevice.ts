import { EventEmitter } from 'node:events';

import { FakeConnection, retryPaths } from './fakeConnection';

/** A device's media and network. Camera and microphone are each granted, refused or ignored. */
export function createFakeDevice(prompts = {}) {
  const access = { microphone: 'granted', camera: 'granted', ...prompts };
  const host = { online: true, address: 1, firewalled: false };
  const events = new EventEmitter();
  const openTracks = new Set();
  const connections = [];

  function listen(event, listener) {
    events.on(event, listener);

    return () => events.off(event, listener);
  }

  function capture(kind, label) {
    const track = { kind, label, enabled: true };
    openTracks.add(track);

    return {
      track,
      onEnded: (listener) => events.once(`${label} ended`, listener),
      release: () => openTracks.delete(track),
    };
  }

  function openCamera(side) {
    const camera = capture('video', `${side} camera`);

    async function next() {
      camera.release();

      return openCamera(side === 'front' ? 'back' : 'front');
    }

    return { ...camera, next };
  }

  async function open({ microphone, camera }) {
    const answers = [microphone && access.microphone, camera && access.camera];

    if (answers.includes('refused')) throw new Error('Not allowed');
    if (answers.includes('ignored')) await new Promise((allow) => events.once('allowed', allow));

    return {
      microphone: microphone ? capture('audio', 'microphone') : undefined,
      camera: camera ? openCamera('front') : undefined,
    };
  }

  return {
    access,
    host,
    connections,

    platform: {
      open,
      captureScreen: async () => capture('video', 'screen'),
      connect: () => connections[connections.push(new FakeConnection(host)) - 1],
    },
    network: {
      watchOnline: (listener) => listen('online', listener),
      onRouteChange: (listener) => listen('route', listener),
    },

    openDevices: () => Array.from(openTracks, (track) => track.label),
    allowAtLast: () => events.emit('allowed'),
    systemStops: (label) => events.emit(`${label} ended`),

    setOnline(online) {
      host.online = online;
      events.emit('online', online);
      if (online) events.emit('route');
      retryPaths();
    },

    moveToNewAddress({ reported }) {
      host.address += 1;
      if (reported) events.emit('route');
    },
  };
}

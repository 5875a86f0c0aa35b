import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { ports } from '../runningStack';
import { hardware } from './hardware';

const sockets = new Set();
const relays = [];

/** The phone reaches the servers through these relays, so that a test can really cut it off. */
export const phonePorts = { ...ports };

function relayTo(port) {
  return createServer((socket) => {
    if (!hardware.online) return socket.destroy();

    sockets.add(socket);
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => sockets.delete(socket));
  });
}

export function setOnline(online) {
  hardware.reportOnline(online);
  if (!online) sockets.forEach((socket) => socket.destroy());
}

beforeAll(async () => {
  for (const name of ['web', 'auth', 'firestore', 'standIns']) {
    const relay = relayTo(ports[name]).listen(0, '127.0.0.1');
    await once(relay, 'listening');

    relays.push(relay);
    phonePorts[name] = relay.address().port;
  }
});

afterAll(() => {
  setOnline(false);
  relays.forEach((relay) => relay.close());
});

import { Refusal } from '@farline/common/api/errors';

import { createFakeDevice } from './fakeDevice';
import { createVisitor } from './visitor';

export const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

/** The room functions in memory, so that the engine's timing can be tested on fake timers. */
export function createFakeRoom({ kind = 'video' } = {}) {
  const mailboxes = [];
  const seats = new Map();

  const post = (seatId, signal) => mailboxes[seatId].push(signal);

  function leaseFor(token) {
    if (!seats.has(token)) throw new Refusal('seat-lost');
    seats.set(token, { ...seats.get(token), renewedAt: Date.now() });

    const others = [...seats.values()].filter(({ seatId }) => seatId !== token);

    return { token, self: seats.get(token), others, iceServers: [], locked: false };
  }

  function vacate(seatId, why) {
    seats.forEach((_person, to) => post(to, { type: 'departed', seatId, why }));
    seats.delete(seatId);
  }

  // A mailbox's id serves as its seat's id and token too.
  const functions = {
    describeRoom: () => ({ state: 'open', kind, mailboxId: String(mailboxes.push([]) - 1) }),
    renewSeat: ({ token }) => leaseFor(token),
    leaveRoom: ({ token }) => vacate(token, 'left'),
    removeFromRoom: ({ seatId }) => vacate(seatId, 'removed'),
    sendSignal: ({ token, to, signal }) =>
      post(to, { type: 'peer', from: seats.get(token), signal }),

    joinRoom({ name, mailboxId: token, offer }) {
      seats.set(token, { seatId: token, name, role: 'guest', order: Number(token) });

      const lease = leaseFor(token);
      if (lease.others[0]) this.sendSignal({ token, to: lease.others[0].seatId, signal: offer });

      return lease;
    },
  };

  const backendFor = (host) => ({
    async call(name, request) {
      if (!host.online) throw new Refusal('offline');
      if (host.serverRefuses) throw new Refusal(host.serverRefuses);

      return functions[name](request);
    },

    mailboxes: {
      reconnect: async () => {},

      watch(id, deliver) {
        const timer = setInterval(
          () => host.online && mailboxes[id].splice(0).forEach(deliver),
          10
        );

        return () => clearInterval(timer);
      },
    },
  });

  /** Someone who has opened the link, and has not joined yet. */
  async function open(prompts?) {
    const device = createFakeDevice(prompts);
    const visitor = createVisitor(device, backendFor(device.host), 'slug');
    await visitor.call.open();

    return visitor;
  }

  async function join(name, prompts?) {
    const visitor = await open(prompts);
    await visitor.call.join({ name });
    await wait();

    return visitor;
  }

  return { open, join, seated: () => Array.from(seats.values(), ({ name }) => name) };
}

export async function roomOfTwo(options?) {
  const room = createFakeRoom(options);

  return { room, aunt: await room.join('Aunt'), grandson: await room.join('Grandson') };
}

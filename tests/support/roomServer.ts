import { paths } from '@farline/common/api/paths';

import { createTestServer, readAll } from './testServer';

/** Opens the link, then joins, as a client does. */
export async function takeSeat(server, who, slug, request = {}) {
  const { mailboxId } = await who.call('describeRoom', { slug });
  const usual = { slug, mailboxId, name: 'Guest', offer: null, previousToken: null, callId: null };
  const join = () => who.call('joinRoom', { ...usual, ...request });

  const lease = await join();
  const mailbox = server.deps.db.collection(paths.signals(mailboxId)).orderBy('order');

  return {
    ...lease,
    mailboxId,
    repeatJoin: join,
    ask: (name, rest = {}) => who.call(name, { token: lease.token, ...rest }),
    signals: async () => (await readAll(mailbox)).map(({ signal }) => signal),
  };
}

/** A test server with one empty room, which Grandma owns. */
export async function createRoomServer({ guestsMayRing = false } = {}) {
  const server = createTestServer();
  const owner = await server.addUser({ name: 'Grandma' });

  const request = { requestId: 'room', kind: 'video', guestsMayRing };
  const { slug } = await owner.call('createRoom', request);

  return {
    ...server,
    owner,
    slug,
    describeRoom: () => server.visitor().call('describeRoom', { slug }),
    seatOwner: (more?) => takeSeat(server, owner, slug, { name: 'Grandma', ...more }),
    seatGuest: (more?) => takeSeat(server, server.visitor(), slug, more),
  };
}

/** Runs the work this many times, one after another, and gives the results. */
export async function repeat(times, work) {
  const results = [];
  while (results.length < times) results.push(await work(results.length));

  return results;
}

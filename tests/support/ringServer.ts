import { randomUUID } from 'node:crypto';

import { createTestServer, readAll } from './testServer';

export const ring = (from, email, request = {}) =>
  from.call('ringByEmail', { requestId: randomUUID(), email, kind: 'video', ...request });

/** A test server with two users. `records()` gives the caller's call records, then the callee's. */
export async function createRingServer(seams?) {
  const server = createTestServer(seams);
  const caller = await server.addUser({ name: 'Traveller' });
  const callee = await server.addUser({ name: 'Grandma', emailVerified: true });

  const records = async () => [
    ...(await readAll(caller.data.calls)),
    ...(await readAll(callee.data.calls)),
  ];

  return { ...server, caller, callee, records };
}

export async function startRing() {
  const server = await createRingServer();
  const { id: callId, roomSlug } = await ring(server.caller, server.callee.email);

  return {
    ...server,
    callId,
    roomSlug,
    answer: (deviceId = 'phone') => server.callee.call('answerAppCall', { callId, deviceId }),
    end: (who, deviceId = 'phone') => who.call('endAppCall', { callId, deviceId }),
  };
}

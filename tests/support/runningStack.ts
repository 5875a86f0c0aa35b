import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { roomLink } from '@farline/common/links';
import { collection, getDocs } from 'firebase/firestore/lite';

import { originOf, portsWith } from '../../dev/addresses';
import { advanceTime } from '../../dev/clock/advanceTime';
import { rentNumber } from '../../dev/seed/rentNumber';
import { openTestUser } from '../../dev/seed/testUser';
import { createStandInControls } from '../../dev/stand-ins/controls';

// The emulators and stand-ins that `npm test` has started.

export const ports = portsWith('web', process.env.FARLINE_WEB_PORT);
export const outside = createStandInControls(originOf(ports.standIns));

// Lets Node notice the connections that the servers closed while Jest was compiling this file.
beforeAll(() => sleep(100));

export const advance = (ms) => advanceTime(ports, ms);

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const newUser = (name = 'Grandma') => openTestUser(ports, { name, email: newEmail() });

export async function newRenter() {
  const user = await newUser('Freelancer');

  return { ...user, number: (await rentNumber(ports, user)).e164 };
}

export async function newRoom({ kind = 'video', guestsMayRing = false } = {}) {
  const owner = await newUser();
  const { slug } = await owner.call('createRoom', { requestId: 'room', kind, guestsMayRing });

  return { owner, slug, link: roomLink(originOf(ports.web), slug) };
}

export const latestOutsideCall = async () => (await outside.listCalls()).at(-1);

/** What the server holds in one of the user's collections. */
export async function documentsOf(user, name) {
  const { docs } = await getDocs(collection(user.db, 'users', user.id, name));

  return docs.map((found) => found.data());
}

import type { Room } from '@farline/common/api/documents';

import type { Ports } from '../addresses';
import { openTestUser } from './testUser';

const GRANDMA = { name: 'Grandma', email: 'grandma@example.com' };
const TRAVELLER = { name: 'Traveller', email: 'traveller@example.com' };

export const TEST_LOGINS = [GRANDMA, TRAVELLER];

/** Makes the test logins and a video room. The room's link stays the same from run to run. */
export async function seedLogins(ports: Ports): Promise<Room> {
  await openTestUser(ports, TRAVELLER);
  const grandma = await openTestUser(ports, GRANDMA);

  return grandma.call('createRoom', { requestId: 'seed', kind: 'video', guestsMayRing: true });
}

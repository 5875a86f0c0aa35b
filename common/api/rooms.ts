import { z } from 'zod/v4';

import type { Room } from './documents';
import { mediaKind, requestId, slug } from './fields';

export const roomRequests = {
  createRoom: z.object({ requestId, kind: mediaKind, guestsMayRing: z.boolean() }),
  updateRoom: z.object({ slug, guestsMayRing: z.boolean() }),
  deleteRoom: z.object({ slug }),
};

export interface RoomReplies {
  createRoom: Room;
  updateRoom: null;
  deleteRoom: null;
}

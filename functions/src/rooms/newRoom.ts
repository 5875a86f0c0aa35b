import type { MediaKind, Room } from '@farline/common/api/documents';

import { randomSlug } from './slugs';

export function newRoom(ownerId: string, kind: MediaKind, now: number): Room {
  const slug = randomSlug();

  return {
    id: slug,
    slug,
    ownerId,
    kind,
    createdAt: now,
    lastActiveAt: now,
    guestsMayRing: false,
    privateTo: null,
  };
}

import * as z from 'zod/mini';

import { MAX_CHAT_LENGTH } from '../../api/limits';
import { characterCount } from '../../names';

// A character takes at most two UTF-16 units, and JSON may escape each as six.
const MAX_MESSAGE_LENGTH = MAX_CHAT_LENGTH * 12 + 100;

export function isValidChat(text: string): boolean {
  return text.trim() !== '' && characterCount(text) <= MAX_CHAT_LENGTH;
}

const presence = z.object({ muted: z.boolean(), video: z.enum(['none', 'camera', 'screen']) });

const peerMessage = z.union([
  z.object({ type: z.literal('presence'), presence }),
  z.object({ type: z.literal('chat'), text: z.string().check(z.refine(isValidChat)) }),
  z.object({ type: z.literal('ping') }),
]);

export type Presence = z.infer<typeof presence>;
export type PeerMessage = z.infer<typeof peerMessage>;

/** Null for anything that is not a well-formed message. */
export function parsePeerMessage(data: unknown): PeerMessage | null {
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) return null;

  try {
    return peerMessage.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

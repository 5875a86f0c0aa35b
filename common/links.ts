import { SLUG_LENGTH } from './api/limits';

const SLUG = `[0-9A-Za-z]{${SLUG_LENGTH}}`;
const BARE_SLUG = new RegExp(`^${SLUG}$`);

// Mail and chat apps wrap a link in a redirect of their own, which encodes its slashes.
const SLASH = '(?:/|%2[Ff])';
const SLUG_IN_LINK = new RegExp(`${SLASH}r${SLASH}(${SLUG})(?![0-9A-Za-z])`);

export function isSlug(text: string): boolean {
  return BARE_SLUG.test(text);
}

export function roomLink(webOrigin: string, slug: string): string {
  return `${webOrigin}/r/${slug}`;
}

/** Opens the installed app even from the join page, where a web link would only reload. */
export function appRoomLink(slug: string): string {
  return `farline://r/${slug}`;
}

/** Finds the room in whatever was pasted: a link, a message that holds one, or a bare slug. */
export function findRoomSlug(text: string): string | null {
  const trimmed = text.trim();

  return isSlug(trimmed) ? trimmed : (SLUG_IN_LINK.exec(trimmed)?.[1] ?? null);
}

// Kept apart from the schemas, so that the join page can use them without loading zod.

export const MAX_NAME_LENGTH = 40;
export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_CHAT_LENGTH = 2000;
export const MAX_SDP_LENGTH = 32_000;
export const MAX_DIGITS_AT_ONCE = 64;

export const REQUEST_DEADLINE_MS = 15_000;

export const SLUG_LENGTH = 22;
export const ROOM_CAPACITY = 8;
export const SEAT_RENEWAL_MS = 30_000;
export const SEAT_LEASE_MS = 90_000;
export const RECONNECT_MS = 15_000;

export const APP_RING_MS = 45_000;
export const NUMBER_RING_MS = 30_000;
export const MAX_VOICEMAIL_SECONDS = 180;

export const SIGNUP_GRANT_CENTS = 25;
export const BALANCE_CHECK_MS = 10_000;
export const LOW_CREDIT_WARNING_MS = 60_000;

export const INCLUDED_SECONDS = 12_000;
export const OVERAGE_CENTS_PER_MINUTE = 1;
export const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

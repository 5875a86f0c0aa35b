import { randomInt } from 'node:crypto';

import { SLUG_LENGTH } from '@farline/common/api/limits';

const BASE_62 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export function randomSlug(): string {
  return Array.from({ length: SLUG_LENGTH }, () => BASE_62[randomInt(BASE_62.length)]).join('');
}

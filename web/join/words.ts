import type errors from '@farline/common/locales/en/errors.json';
import type join from '@farline/common/locales/en/join.json';
import type room from '@farline/common/locales/en/room.json';

export interface JoinWords {
  errors: typeof errors;
  join: typeof join;
  room: typeof room;
}

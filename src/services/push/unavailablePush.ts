import { Refusal } from '@farline/common/api/errors';
import type { Cancel } from '@farline/common/cancel';

import type { Push } from './push';

const nothingToCancel: Cancel = () => {};

export const unavailablePush: Push = {
  register: () => Promise.reject(new Refusal('push-unavailable')),
  onIncoming: () => nothingToCancel,
  onTokenRefresh: () => nothingToCancel,
};

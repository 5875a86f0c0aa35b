import type { Cancel } from '@farline/common/cancel';

/** Keeps the screen on until cancelled. */
export type KeepAwake = () => Cancel;

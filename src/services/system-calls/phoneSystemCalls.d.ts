import type { SystemCalls } from './systemCalls';

/** Metro picks the platform's file. Each library is linked on its own platform only. */
export function createPhoneSystemCalls(): SystemCalls;

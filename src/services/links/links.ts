import type { Cancel } from '@farline/common/cancel';

export interface Links {
  /** Reports the link that launched the app, if any, then each one opened later. */
  watch(listener: (url: string) => void): Cancel;
  open(url: string): Promise<void>;
}

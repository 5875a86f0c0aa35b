/** What stops this phone from taking calls, if anything. */
export type RingObstacle = 'notifications' | 'full-screen' | 'microphone' | null;

export interface Permissions {
  /** Asks if the system still allows asking. True when granted. */
  request(device: 'microphone' | 'camera'): Promise<boolean>;
  findRingObstacle(): Promise<RingObstacle>;
  /** Shows the system's prompt or, where it will not prompt, the right page of its settings. */
  clearRingObstacle(obstacle: NonNullable<RingObstacle>): Promise<void>;
  openSettings(): Promise<void>;
}

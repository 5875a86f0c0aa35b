export interface Haptics {
  tap(): void;
  /** A vibration that is felt with the phone at the ear. */
  warn(): void;
}

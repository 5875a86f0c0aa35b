/** Short sounds that only this device's user hears. */
export interface Tones {
  /** The dial tone of 0 to 9, * or #. */
  playKey(key: string): void;
  playWarning(): void;
}

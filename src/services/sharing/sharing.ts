export interface Sharing {
  /** Opens the system's share sheet. Closing it is not an error. */
  shareLink(message: string, url: string): Promise<void>;
}

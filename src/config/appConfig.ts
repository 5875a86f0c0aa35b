export interface AppConfig {
  /** The web function's public address, without a trailing slash. */
  webOrigin: string;
  version: string;
}

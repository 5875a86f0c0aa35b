import type { Cancel } from './cancel';

export interface Network {
  /** Reports the current state, then every change. An unknown state counts as online. */
  watchOnline(listener: (online: boolean) => void): Cancel;
  /** Fires when the device gets a connection back, or moves to another network or address. */
  onRouteChange(listener: () => void): Cancel;
}

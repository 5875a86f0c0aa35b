import type { Cancel } from '@farline/common/cancel';
import type { Network } from '@farline/common/network';

function listen(events: ('online' | 'offline')[], listener: () => void): Cancel {
  events.forEach((event) => window.addEventListener(event, listener));

  return () => events.forEach((event) => window.removeEventListener(event, listener));
}

export const browserNetwork: Network = {
  watchOnline(listener) {
    listener(navigator.onLine);

    return listen(['online', 'offline'], () => listener(navigator.onLine));
  },

  onRouteChange: (listener) => listen(['online'], listener),
};

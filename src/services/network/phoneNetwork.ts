import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from './network';

const isOnline = (state: NetInfoState) => state.isConnected !== false;

/** Names the way out to the internet. Null when there is none. */
function routeOf(state: NetInfoState): string | null {
  const { type, details } = state;
  const address = details && 'ipAddress' in details ? details.ipAddress : null;

  return isOnline(state) ? JSON.stringify([type, address]) : null;
}

export function createPhoneNetwork(): Network {
  // Left on, the library's reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchOnline(listener) {
      let wasOnline: boolean | undefined;

      return NetInfo.addEventListener((state) => {
        if (isOnline(state) === wasOnline) return;

        wasOnline = isOnline(state);
        listener(wasOnline);
      });
    },

    onRouteChange(listener) {
      let lastRoute: string | null | undefined;

      return NetInfo.addEventListener((state) => {
        const route = routeOf(state);
        const changed = lastRoute !== undefined && route !== lastRoute;

        lastRoute = route;
        if (changed && route !== null) listener();
      });
    },
  };
}

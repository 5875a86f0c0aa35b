import { AppState, type AppStateStatus } from 'react-native';

import { settle } from './settle';

type Listener = (state: AppStateStatus) => void;

const listeners = new Set<Listener>();

/** Whether the app is in front. Each test starts with it there. */
export const appState = {
  addEventListener(event: string, listener: Listener) {
    if (event === 'change') listeners.add(listener);

    return { remove: () => listeners.delete(listener) };
  },

  async moveTo(state: AppStateStatus) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
    await settle();
  },

  reset() {
    listeners.clear();
    AppState.currentState = 'active';
  },
};

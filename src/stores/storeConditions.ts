import type { Cancel } from '@farline/common/cancel';
import type { StoreApi } from 'zustand/vanilla';

/** Resolves at the store's next change that meets the condition. */
export function until<State>(store: StoreApi<State>, holds: (state: State) => boolean) {
  return new Promise<void>((resolve) => {
    const cancel = store.subscribe((state) => {
      if (!holds(state)) return;

      cancel();
      resolve();
    });
  });
}

/** Keeps something running for as long as a store meets the condition. */
export function whileTrue<State>(
  store: StoreApi<State>,
  holds: (state: State) => boolean,
  start: () => Cancel
): Cancel {
  let stop: Cancel | null = null;

  function setRunning(running: boolean): void {
    if (running === (stop !== null)) return;

    stop?.();
    stop = running ? start() : null;
  }

  const cancel = store.subscribe((state) => setRunning(holds(state)));
  setRunning(holds(store.getState()));

  return () => {
    cancel();
    setRunning(false);
  };
}

import { useLayoutEffect, useState } from 'preact/hooks';
import type { StoreApi } from 'zustand/vanilla';

export function useStore<State>(store: StoreApi<State>): State {
  const [, setState] = useState(store.getState);

  useLayoutEffect(() => store.subscribe((state) => setState(state)), [store]);

  return store.getState();
}

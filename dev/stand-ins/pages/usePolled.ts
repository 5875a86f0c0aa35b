import { useEffect, useState } from 'preact/hooks';

const POLL_MS = 300;

/** The latest result of `load`, which must be the same function on every render. */
export function usePolled<Value>(load: () => Promise<Value>) {
  const [value, setValue] = useState<Value>();
  const [isFailing, setIsFailing] = useState(false);

  useEffect(() => {
    async function refresh() {
      try {
        setValue(await load());
        setIsFailing(false);
      } catch {
        setIsFailing(true);
      }
    }

    void refresh();
    const timer = setInterval(() => void refresh(), POLL_MS);

    return () => clearInterval(timer);
  }, [load]);

  return { value, isFailing };
}

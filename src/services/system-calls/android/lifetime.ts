/** Android runs JavaScript timers in the background only while a task waits on such a promise. */
export interface Lifetime {
  ended: Promise<void>;
  end(): void;
}

export function startLifetime(): Lifetime {
  let end = () => {};
  const ended = new Promise<void>((resolve) => {
    end = resolve;
  });

  return { ended, end };
}

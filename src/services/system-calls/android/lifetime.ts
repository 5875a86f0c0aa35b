/** A background task lasts for as long as it waits on `ended`. */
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

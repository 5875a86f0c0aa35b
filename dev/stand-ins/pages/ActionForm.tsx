/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';

/** Gives what was entered in the field of this name. Empty for a box that is not ticked. */
export type FieldValue = (name: string) => string;

interface Props {
  button: string;
  colour?: 'green' | 'red';
  /** Shown once the action has succeeded. */
  done?: string;
  action: (valueOf: FieldValue) => Promise<unknown>;
  children?: ComponentChildren;
}

/** A button, the fields that it needs, and how its action went. */
export function ActionForm({ button, colour, done, action, children }: Props) {
  const [progress, setProgress] = useState<'idle' | 'working' | 'done' | Error>('idle');

  async function submit(form: HTMLFormElement) {
    const entered = new FormData(form);
    setProgress('working');

    try {
      await action((name) => (entered.get(name) as string | null) ?? '');
      setProgress('done');
    } catch (error) {
      setProgress(error as Error);
    }
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        void submit(event.currentTarget);
      }}
    >
      {children}
      <button class={colour} disabled={progress === 'working'}>
        {button}
      </button>
      {progress === 'done' && done && <p role="status">{done}</p>}
      {progress instanceof Error && <p role="alert">{progress.message}</p>}
    </form>
  );
}

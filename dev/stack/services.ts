import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';

import pRetry, { AbortError } from 'p-retry';

type Stop = () => unknown;

const stops: Stop[] = [];
let stopping: Promise<void> | null = null;

export function onStop(stop: Stop): void {
  stops.push(stop);
}

/** Stops everything that was started, newest first, and exits. */
export function stopAndExit(code: number): Promise<void> {
  stopping ??= (async () => {
    for (let stop = stops.pop(); stop; stop = stops.pop()) {
      await Promise.resolve().then(stop).catch(console.error);
    }

    process.exit(code);
  })();

  return stopping;
}

/** Runs a command that starts services, so that a failure or Ctrl-C leaves none of them behind. */
export function runWithServices(work: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAndExit(130));
  }

  work().catch((error: unknown) => {
    if (!stopping) console.error(error instanceof Error ? error.message : error);

    return stopAndExit(1);
  });
}

interface Program extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: [string, ...string[]];
  logFile: string;
  isReady(): Promise<boolean>;
}

export async function startProgram({ name, command, logFile, isReady, ...options }: Program) {
  const [program, ...args] = command;
  const log = openSync(logFile, 'w');

  // In a group of its own, so that Ctrl-C reaches it once, from us. Twice would skip its clean-up.
  const child = spawn(program, args, { ...options, detached: true, stdio: ['ignore', log, log] });
  const exited = once(child, 'exit');

  const stop = () => child.kill('SIGINT') && exited;
  onStop(stop);

  // Vite answers SIGTERM by exiting, without waiting for our own stops.
  process.on('exit', () => void (child.killed || stop()));

  await pRetry(
    async () => {
      const failure = `${name} did not start. See ${logFile}.`;

      if (child.exitCode !== null) throw new AbortError(failure);
      if (!(await isReady().catch(() => false))) throw new Error(failure);
    },
    { retries: Infinity, factor: 1, minTimeout: 300, maxRetryTime: 300_000 }
  );

  return stop;
}

import type { Cancel } from '@farline/common/cancel';

export interface MovableClock {
  now(): number;
  /** Runs the action when the time comes, by itself or by a jump. A failure is logged. */
  at(time: number, action: () => unknown): Cancel;
  /** Jumps forward, stopping at each timer on the way until its action has finished. */
  advance(ms: number): Promise<void>;
}

interface Timer {
  time: number;
  action: () => unknown;
}

// Node fires a longer timeout at once.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** Real time plus an offset. Its timers never keep the process alive. */
export function createMovableClock(): MovableClock {
  let offset = 0;
  let timers: Timer[] = [];
  let wakeUp: NodeJS.Timeout | undefined;
  let isJumping = false;
  let lastJump = Promise.resolve();
  const running = new Set<Promise<unknown>>();

  const now = () => Date.now() + offset;

  function remove(timer: Timer) {
    timers = timers.filter((other) => other !== timer);
  }

  async function run(timer: Timer) {
    remove(timer);

    const work = Promise.resolve().then(timer.action).catch(console.error);
    running.add(work);
    await work;
    running.delete(work);
  }

  function waitForNextTimer() {
    clearTimeout(wakeUp);

    const [next] = timers;
    if (!next || isJumping) return;

    const delay = Math.min(Math.max(next.time - now(), 0), LONGEST_TIMEOUT_MS);
    wakeUp = setTimeout(runNextIfDue, delay).unref();
  }

  function runNextIfDue() {
    const [next] = timers;
    if (next && next.time <= now()) void run(next);

    waitForNextTimer();
  }

  async function jump(ms: number) {
    const finalOffset = offset + ms;

    isJumping = true;
    clearTimeout(wakeUp);
    // An action that is under way may yet set a timer that falls inside the jump.
    await Promise.all(running);

    while (timers[0] && timers[0].time <= Date.now() + finalOffset) {
      offset = Math.max(offset, timers[0].time - Date.now());
      await run(timers[0]);
    }

    offset = finalOffset;
    isJumping = false;
    waitForNextTimer();
  }

  return {
    now,

    at(time, action) {
      const timer = { time, action };
      timers = [...timers, timer].sort((a, b) => a.time - b.time);
      waitForNextTimer();

      return () => remove(timer);
    },

    advance(ms) {
      lastJump = lastJump.then(() => jump(ms));

      return lastJump;
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';

import { PATIENCE_MS } from './eventually';

expect.extend({
  /** Calls the function until it gives the expected value, for what comes over a network. */
  async toBecome(look, expected) {
    const deadline = performance.now() + PATIENCE_MS;
    let seen = await look();

    while (!this.equals(seen, expected) && performance.now() < deadline) {
      await sleep(50);
      seen = await look();
    }

    return {
      pass: this.equals(seen, expected),
      message: () => this.utils.printDiffOrStringify(expected, seen, 'Expected', 'Last seen', true),
    };
  },
});

import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

const missing = (name: string) =>
  new Error(`${name} is missing. The README lists what to have first.`);

export function requireEmulatorTools(): void {
  // macOS has a `java` on its path even when no Java is installed.
  if (spawnSync('java', ['-version']).status !== 0) throw missing('Java');
  if (!which.sync('firebase', { nothrow: true })) throw missing('The Firebase CLI');
}

export function findChromium(): string {
  const found = [process.env.CHROMIUM ?? 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw missing('Chromium');

  return found;
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, '127.0.0.1');

    await once(probe, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop what holds it, then try again.`);
    });
    await once(probe.close(), 'close');
  }
}

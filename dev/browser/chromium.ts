import { chromium, type Browser } from 'playwright-core';

import { findChromium } from '../stack/prerequisites';

/** Two cameras, a beeping microphone and a screen, all allowed without a prompt. */
export const FAKE_DEVICES = [
  '--use-fake-device-for-media-stream=device-count=2,fps=5',
  '--use-fake-ui-for-media-stream',
];

export function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...args,
    ],
  });
}

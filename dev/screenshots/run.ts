import { rm } from 'node:fs/promises';

import type { ViewportSize } from 'playwright-core';

import { portsAt } from '../addresses';
import { FAKE_DEVICES, launchChromium } from '../browser/chromium';
import { servePreviewBuild } from '../stack/previewServer';
import { onStop, runWithServices, stopAndExit } from '../stack/services';
import { startStack } from '../stack/startStack';
import { tourContacts, tourNewAccount, tourOffline } from './accountTours';
import { tourRentedNumber, tourPhoneCalls } from './phoneTours';
import { tourJoinPage, tourRinging, tourRoom } from './roomTours';
import { createStudio } from './studio';

const FOLDER = 'build/screenshots';
const SIZES = { phone: { width: 360, height: 640 }, tablet: { width: 1024, height: 768 } };

const TOURS = [
  tourNewAccount,
  tourContacts,
  tourOffline,
  tourPhoneCalls,
  tourRentedNumber,
  tourRinging,
  tourJoinPage,
  tourRoom,
];

const stack = { directory: 'build/stacks/screenshots', ports: portsAt(200), keepData: false };

async function photograph(size: string, viewport: ViewportSize): Promise<void> {
  const browser = await launchChromium(FAKE_DEVICES);
  onStop(() => browser.close());

  for (const tour of TOURS) {
    await tour(createStudio(browser, stack.ports, viewport, `${FOLDER}/${size}`));
    await Promise.all(browser.contexts().map((context) => context.close()));
  }
}

runWithServices(async () => {
  await rm(FOLDER, { recursive: true, force: true });
  await startStack(stack);
  await servePreviewBuild(stack);

  await Promise.all(Object.entries(SIZES).map(([size, viewport]) => photograph(size, viewport)));

  console.log(`The screenshots are in ${FOLDER}.`);
  await stopAndExit(0);
});

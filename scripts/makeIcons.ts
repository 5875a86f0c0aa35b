// Redraws the app icons and launch marks from `logoPath`. Needs Chromium.

import { writeFile } from 'node:fs/promises';

import { ICON_STROKE, lightPalette } from '@farline/common/theme';
import { logoPath } from '@farline/common/theme/logo';
import type { Page } from 'playwright-core';

import { launchChromium } from '../dev/browser/chromium';
import { runScript } from './runScript';

const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/Farline/Images.xcassets';
const GRID = 24;

/** The margin is in the logo's own units. */
interface Mark {
  size: number;
  margin: number;
}

const androidVector = ({ size, margin }: Mark) => `<!-- Drawn by \`npm run icons\` -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${GRID + 2 * margin}"
    android:viewportHeight="${GRID + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${logoPath}"
            android:strokeColor="${lightPalette.onFill}"
            android:strokeWidth="${ICON_STROKE}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
`;

const svg = ({ size, margin }: Mark) => `<svg xmlns="http://www.w3.org/2000/svg"
  width="${size}" height="${size}" viewBox="0 0 ${GRID + 2 * margin} ${GRID + 2 * margin}">
  <path d="${logoPath}" transform="translate(${margin} ${margin})" fill="none"
    stroke="${lightPalette.onFill}" stroke-width="${ICON_STROKE}"
    stroke-linecap="round" stroke-linejoin="round" />
</svg>
`;

async function writePng(page: Page, path: string, mark: Mark, background: string) {
  await page.setViewportSize({ width: mark.size, height: mark.size });
  await page.setContent(`<body style="margin: 0; background: ${background}">${svg(mark)}</body>`);
  await page.screenshot({ path, omitBackground: background === 'transparent' });
}

runScript(async () => {
  // A launcher may crop an icon to the middle 66 of its 108 points.
  await writeFile(
    `${ANDROID}/ic_launcher_foreground.xml`,
    androidVector({ size: 108, margin: 15 })
  );
  await writeFile(`${ANDROID}/ic_notification.xml`, androidVector({ size: 24, margin: 0 }));
  await writeFile(`${IOS}/CallIcon.imageset/mark.svg`, svg({ size: 40, margin: 2 }));

  const browser = await launchChromium();
  const page = await browser.newPage();

  await writePng(
    page,
    `${IOS}/AppIcon.appiconset/icon.png`,
    { size: 1024, margin: 6 },
    lightPalette.accent
  );

  for (const scale of [2, 3]) {
    const mark = { size: 96 * scale, margin: 0 };

    await writePng(page, `${IOS}/LaunchMark.imageset/mark@${scale}x.png`, mark, 'transparent');
  }

  await browser.close();
});

import path from 'node:path';

import type { Browser, Page, ViewportSize } from 'playwright-core';

import { originOf, type Ports } from '../addresses';
import { control, signIn, text } from '../browser/steps';
import { openTestUser, type TestUser } from '../seed/testUser';

const ANIMATION_MS = 400;

/** A browser has no system text size, so this stands in for it. */
const LARGE_TEXT =
  'html { font-size: 200% } body:has(#app) [dir=auto]:not(input, textarea, [aria-hidden] > *) { zoom: 2 }';

/** What a tour needs to open screens at one size, and to photograph them. */
export function createStudio(
  browser: Browser,
  ports: Ports,
  viewport: ViewportSize,
  folder: string
) {
  async function open(url: string, before = ''): Promise<Page> {
    const page = await browser.newPage({ viewport, locale: 'en-US' });

    await page.addInitScript(before);
    await page.goto(url);

    return page;
  }

  return {
    ports,
    open,

    newUser(name: string): Promise<TestUser> {
      const email = `${name.toLowerCase()}.${path.basename(folder)}@example.com`;

      return openTestUser(ports, { name, email });
    },

    async openApp(user: TestUser): Promise<Page> {
      const page = await open(originOf(ports.preview));

      await signIn(page, user.email);
      await control(page, 'New room').waitFor();

      return page;
    },

    /** Once the words show, takes the screen in dark, in light, and with text at 200%. */
    async shoot(page: Page, name: string, words: string | RegExp): Promise<void> {
      const save = (look: string) => page.screenshot({ path: `${folder}/${look}/${name}.png` });

      await text(page, words).waitFor();

      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(ANIMATION_MS);
      await save('dark');

      await page.emulateMedia({ colorScheme: 'light' });
      await page.waitForTimeout(ANIMATION_MS / 2);
      await save('light');

      const style = await page.addStyleTag({ content: LARGE_TEXT });
      await save('large-text');
      await style.evaluate((tag: Element) => tag.remove());
    },
  };
}

export type Studio = ReturnType<typeof createStudio>;

import { originOf } from '../../../dev/addresses';
import { FAKE_DEVICES, launchChromium } from '../../../dev/browser/chromium';
import { control, joinAs, press, signIn } from '../../../dev/browser/steps';
import { ports } from '../runningStack';
import { recordMedia } from './media';

let browser;

beforeAll(async () => {
  browser = await launchChromium(FAKE_DEVICES);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

/** Each tab is a person with a browser of their own. `before` runs ahead of the page's scripts. */
export async function newTab({ before = () => {}, ...options } = {}) {
  const context = await browser.newContext({ viewport: { width: 400, height: 800 }, ...options });

  await context.addInitScript(recordMedia);
  await context.addInitScript(before);

  return context.newPage();
}

export async function openTab(url, options?) {
  const page = await newTab(options);
  await page.goto(url);

  return page;
}

export async function joinAsGuest(room, name, options?) {
  const page = await openTab(room.link, options);
  await joinAs(page, name);

  return page;
}

/** The app's preview, signed in. */
export async function openApp(user) {
  const page = await openTab(originOf(ports.preview));

  await signIn(page, user.email);
  await control(page, 'New room').waitFor();

  return page;
}

export async function joinAsOwner(room) {
  const page = await openApp(room.owner);

  await press(page, /^(Video|Voice) room/);
  await control(page, 'Leave').waitFor();

  return page;
}

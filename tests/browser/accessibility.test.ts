import { originOf } from '../../dev/addresses';
import { control, fill, press, signIn, text } from '../../dev/browser/steps';
import { OUTSIDE_NUMBER } from '../../dev/phone-network/testNumbers';
import { editAsUser } from '../../dev/seed/editAsUser';
import { joinAsGuest, openApp, openTab } from '../support/browser/tabs';
import { newRenter, newRoom, outside, ports } from '../support/runningStack';

async function violationsOn(page) {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate(() => window.axe.run());

  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const smallTargetsOn = (page) =>
  page
    .locator('button, input:not([role=switch]), [tabindex="0"]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 60)
        .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent)
    );

const faultsOn = async (page) => [...(await violationsOn(page)), ...(await smallTargetsOn(page))];

async function callWithPanel(panel) {
  const room = await newRoom({ kind: 'voice' });
  const [page] = await Promise.all([joinAsGuest(room, 'Aunt'), joinAsGuest(room, 'Grandson')]);
  await text(page, 'Grandson').waitFor();
  await press(page, panel);

  return page;
}

async function openSignIn() {
  const page = await openTab(`${originOf(ports.web)}/answer`);
  await control(page, 'Sign in').waitFor();

  return page;
}

async function answeredCall() {
  const [renter, page] = await Promise.all([newRenter(), openSignIn()]);
  await editAsUser(renter, { collection: 'settings', id: 'main', change: { browserAnswer: true } });
  await signIn(page, renter.email);

  await outside.dial({ from: OUTSIDE_NUMBER, to: renter.number });
  await press(page, 'Answer', 'Keypad');

  return page;
}

test.each([
  ['the join form', async () => openTab((await newRoom()).link)],
  [
    'the wait for the owner',
    async () => joinAsGuest(await newRoom({ guestsMayRing: true }), 'Aunt'),
  ],
  ['a call with its chat', () => callWithPanel('Chat')],
  ['a call with its participant list', () => callWithPanel('People')],
  ['the answer page’s sign-in', openSignIn],
  ['the answer page’s call', answeredCall],
])('%s passes axe, with 60-point targets', async (_title, open) => {
  expect(await faultsOn(await open())).toEqual([]);
});

test('every control on the app’s five tabs has a 60-point target', async () => {
  const app = await openApp((await newRoom()).owner);
  const small = [];

  for (const tab of ['Phone', 'Contacts', 'Messages', 'Settings', 'Calls']) {
    await press(app, tab);
    small.push(...(await smallTargetsOn(app)));
  }

  expect(small).toEqual([]);
});

test('a guest can join and mute by keyboard alone', async () => {
  const page = await openTab((await newRoom()).link);
  await fill(page, 'Your name', 'Aunt');

  await page.keyboard.press('Enter');
  await control(page, 'Mute').waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(control(page, 'Unmute')).toAppear();
});

import { control, fill, press, text } from '../../dev/browser/steps';
import { receivedBy } from '../support/browser/media';
import { joinAsGuest, newTab, openTab } from '../support/browser/tabs';
import { newRoom } from '../support/runningStack';

function refuseDevicesUntilAllowed() {
  const capture = navigator.mediaDevices.getUserMedia;

  navigator.mediaDevices.getUserMedia = (constraints) =>
    window.allowed ? capture(constraints) : Promise.reject(new DOMException('', 'NotAllowedError'));
}

function blockFirstPlayback() {
  HTMLAudioElement.prototype.play = () => {
    delete HTMLAudioElement.prototype.play;

    return Promise.reject(new DOMException('', 'NotAllowedError'));
  };
}

async function auntAndListener() {
  const room = await newRoom();
  const aunt = await joinAsGuest(room, 'Aunt');
  const listener = await joinAsGuest(room, 'Grandson', { before: refuseDevicesUntilAllowed });

  return { aunt, listener };
}

test('opening a link asks about the room, and does not join or ring', async () => {
  const room = await newRoom({ guestsMayRing: true });
  const page = await newTab();
  const asked = [];
  page.on('request', (request) => asked.push(request.url().split('/api/')[1]));

  await page.goto(room.link);
  await text(page, 'Grandma invited you to a call').waitFor();
  await page.locator('video').waitFor();

  expect(asked.filter(Boolean)).toEqual(['describeRoom']);
});

test('a Join pressed before the scripts have loaded still joins', async () => {
  const room = await newRoom();
  const page = await newTab();
  await page.route('**/assets/*', async (script) => {
    await page.waitForFunction(() => window.early.joinPressed);
    await script.continue();
  });
  await page.goto(room.link, { waitUntil: 'commit' });

  await fill(page, 'Your name', 'Grandson');
  await press(page, 'Join call');

  await expect(text(page, 'Waiting for Grandma')).toAppear();
});

test.each([
  ['join', 'You are offline'],
  ['mailboxes', 'The connection was lost'],
])('a %s script that fails to load is reported', async (script, message) => {
  const page = await newTab();
  await page.route(`**/assets/${script}-*`, (route) => route.abort());

  await page.goto((await newRoom()).link);

  await expect(text(page, message)).toAppear();
});

test('a link with a full stop and tracking parameters opens its room', async () => {
  const room = await newRoom();

  const page = await openTab(`${room.link}.?utm_source=chat`);

  await expect(text(page, 'Grandma invited you to a call')).toAppear();
});

test('a deleted room’s link says that it no longer works', async () => {
  const { owner, slug, link } = await newRoom();
  await owner.call('deleteRoom', { slug });

  const page = await openTab(link);

  await expect(text(page, 'This link no longer works')).toAppear();
});

test('joining without a name asks for one', async () => {
  const page = await openTab((await newRoom()).link);

  await press(page, 'Join call');

  await expect(text(page, 'Enter your name')).toAppear();
});

test('the page speaks the browser’s language', async () => {
  const page = await openTab((await newRoom()).link, { locale: 'es-MX' });

  await expect(control(page, 'Unirse a la llamada')).toAppear();
});

test('a browser without WebRTC is offered the link to copy', async () => {
  const before = () => delete window.RTCPeerConnection;

  const page = await openTab((await newRoom()).link, { before });

  await expect(control(page, 'Copy link')).toAppear();
});

test('“Tap to hear” starts sound that the browser blocked', async () => {
  const room = await newRoom({ kind: 'voice' });
  await joinAsGuest(room, 'Aunt');
  const guest = await joinAsGuest(room, 'Grandson', { before: blockFirstPlayback });

  await press(guest, 'Tap to hear');

  await expect(() => guest.locator('audio').evaluate((audio) => audio.paused)).toBecome(false);
});

describe('a guest who refuses camera and microphone', () => {
  test('is told that they are a listener', async () => {
    const { listener } = await auntAndListener();

    await expect(text(listener, 'You are a listener')).toAppear();
  });

  test('sees and hears the others', async () => {
    const { listener } = await auntAndListener();

    await expect(() => receivedBy(listener)).toBecome({ pictures: 1, voices: 1 });
  });

  test('is heard after allowing the microphone and unmuting', async () => {
    const { aunt, listener } = await auntAndListener();

    await listener.evaluate(() => (window.allowed = true));
    await press(listener, 'Unmute');

    await expect(() => receivedBy(aunt)).toBecome({ pictures: 0, voices: 1 });
  });
});

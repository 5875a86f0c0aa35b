import { originOf } from '../../dev/addresses';
import { control, fill, joinAs, press, text } from '../../dev/browser/steps';
import { TEST_PASSWORD } from '../../dev/seed/testUser';
import {
  coloursSeenBy,
  colourTheSources,
  openDevices,
  receivedBy,
  untilSeen,
} from '../support/browser/media';
import { joinAsGuest, joinAsOwner, openTab } from '../support/browser/tabs';
import { newEmail, newRoom, ports } from '../support/runningStack';

const DESKTOP = { viewport: { width: 1280, height: 720 } };

async function signUpAndInviteGuest() {
  const owner = await openTab(originOf(ports.preview));
  await press(owner, 'I am new');
  await fill(owner, 'Your name', 'Grandma');
  await fill(owner, 'Email', newEmail());
  await fill(owner, 'Password', TEST_PASSWORD);
  await press(owner, 'Create account', 'New room');

  // The preview's share sheet is a prompt that holds the link.
  const shared = owner.waitForEvent('dialog').then((sheet) => sheet.dismiss().then(() => sheet));
  await press(owner, 'Create and share link');

  const guest = await openTab((await shared).defaultValue(), DESKTOP);
  await joinAs(guest, 'Grandson');

  return { owner, guest };
}

/** The first to join is the one who acts. The app and a second guest look on. */
async function roomOfThree() {
  const room = await newRoom();
  const actor = await joinAsGuest(room, 'Grandson', { before: colourTheSources });
  const others = await Promise.all([joinAsOwner(room), joinAsGuest(room, 'Aunt')]);

  await Promise.all(others.map((page) => untilSeen(page, 2)));

  return { actor, others, inOthers: (look) => () => Promise.all(others.map(look)) };
}

describe('check 2: a guest opens a new video room’s link', () => {
  test('check 2: the guest appears in the participant list', async () => {
    const { owner } = await signUpAndInviteGuest();

    await press(owner, 'People');

    await expect(control(owner, 'Remove Grandson')).toAppear();
  });

  test('check 2: owner and guest see and hear each other', async () => {
    const { owner, guest } = await signUpAndInviteGuest();

    await expect(() => Promise.all([owner, guest].map(receivedBy))).toBecome([
      { pictures: 1, voices: 1 },
      { pictures: 1, voices: 1 },
    ]);
  });
});

describe('check 3: in a room of three', () => {
  test('check 3: nobody hears a person who mutes', async () => {
    const { actor, inOthers } = await roomOfThree();

    await press(actor, 'Mute');

    await expect(inOthers(receivedBy)).toBecome([
      { pictures: 2, voices: 1 },
      { pictures: 2, voices: 1 },
    ]);
  });

  test('check 3: everyone hears a person who unmutes', async () => {
    const { actor, inOthers } = await roomOfThree();

    await press(actor, 'Mute', 'Unmute');

    await expect(inOthers(receivedBy)).toBecome([
      { pictures: 2, voices: 2 },
      { pictures: 2, voices: 2 },
    ]);
  });

  test('check 3: everyone sees the camera that a person switches to', async () => {
    const { actor, inOthers } = await roomOfThree();

    await press(actor, 'Switch camera');

    await expect(inOthers(coloursSeenBy)).toBecome([
      ['red', 'green'],
      ['red', 'green'],
    ]);
  });

  test('check 3: everyone sees a shared screen', async () => {
    const { actor, inOthers } = await roomOfThree();

    await press(actor, 'Share screen');

    await expect(inOthers(coloursSeenBy)).toBecome([
      ['blue', 'green'],
      ['blue', 'green'],
    ]);
  });

  test('check 3: everyone reads a chat message, as plain text', async () => {
    const { actor, others, inOthers } = await roomOfThree();
    await Promise.all([actor, ...others].map((page) => press(page, 'Chat')));

    await fill(actor, 'Message', '<b>Привет</b> 👋');
    await press(actor, 'Send');

    await expect(inOthers((page) => text(page, '<b>Привет</b> 👋').count())).toBecome([1, 1]);
  });
});

test('leaving frees camera and microphone while the server cannot be reached', async () => {
  const guest = await joinAsGuest(await newRoom(), 'Grandson');
  await control(guest, 'Switch camera').waitFor();
  await guest.route('**/api/*', () => {});

  await press(guest, 'Leave');

  expect(await openDevices(guest)).toEqual([]);
});

test('a guest who reloads is seen again, once', async () => {
  const room = await newRoom();
  const aunt = await joinAsGuest(room, 'Aunt');
  const grandson = await joinAsGuest(room, 'Grandson');
  await untilSeen(aunt);

  await grandson.reload();
  await press(grandson, 'Join call');
  await untilSeen(grandson);

  await expect(() => coloursSeenBy(aunt)).toBecome(['green']);
});

test('a voice room shows who is speaking', async () => {
  const room = await newRoom({ kind: 'voice' });
  const owner = await joinAsOwner(room);

  await joinAsGuest(room, 'Grandson');

  await expect(owner.getByLabel('Grandson, Guest, Speaking')).toAppear();
});

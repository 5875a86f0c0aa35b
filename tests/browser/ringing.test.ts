import { fill, press } from '../../dev/browser/steps';
import { receivedBy } from '../support/browser/media';
import { joinAsGuest, openApp } from '../support/browser/tabs';
import { newRoom, newUser } from '../support/runningStack';

const receivedByEach =
  (...pages) =>
  () =>
    Promise.all(pages.map(receivedBy));

async function ringWithVideo() {
  const users = await Promise.all([newUser('Traveller'), newUser('Grandma')]);
  const [caller, callee] = await Promise.all(users.map(openApp));

  await fill(caller, 'Ring a user', users[1].email);
  await press(caller, 'Video call');

  return { caller, callee };
}

test('a call by email carries video and sound both ways', async () => {
  const { caller, callee } = await ringWithVideo();

  await press(callee, 'Answer');

  await expect(receivedByEach(caller, callee)).toBecome([
    { pictures: 1, voices: 1 },
    { pictures: 1, voices: 1 },
  ]);
});

test('a callee who answers without video is heard and not seen', async () => {
  const { caller, callee } = await ringWithVideo();

  await press(callee, 'Voice only');

  await expect(receivedByEach(caller, callee)).toBecome([
    { pictures: 0, voices: 1 },
    { pictures: 1, voices: 1 },
  ]);
});

test('a guest rings the owner from a link, and they see and hear each other', async () => {
  const room = await newRoom({ guestsMayRing: true });
  const [owner, guest] = await Promise.all([openApp(room.owner), joinAsGuest(room, 'Grandson')]);

  await press(guest, 'Ring Grandma');
  await press(owner, 'Answer');

  await expect(receivedByEach(owner, guest)).toBecome([
    { pictures: 1, voices: 1 },
    { pictures: 1, voices: 1 },
  ]);
});

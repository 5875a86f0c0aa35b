import { findRoomSlug } from '@farline/common/links';
import { fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { request } from 'react-native-permissions';

import { hardware } from '../../support/app/hardware';
import { guestJoins } from '../../support/app/otherPeople';
import { launchApp, launchAs } from '../../support/app/phone';
import {
  control,
  find,
  press,
  remotePictures,
  showing,
  texts,
  type,
  videoViews,
} from '../../support/app/screen';
import { systemScreen } from '../../support/app/systemScreen';
import { eventually } from '../../support/eventually';
import { settle } from '../../support/native/settle';
import { webRtc } from '../../support/native/webRtc';
import { newRoom, newUser } from '../../support/runningStack';

async function makeVideoRoom() {
  await launchAs(await newUser('Grandma'));
  await press('New room', 'Create and share link');
  await find('Nobody else is here yet');

  return findRoomSlug(hardware.shared[0]);
}

async function roomOfThree() {
  const slug = await makeVideoRoom();
  const guests = [await guestJoins(slug, 'Aunt'), await guestJoins(slug, 'Grandson')];
  await eventually('both pictures', () => remotePictures().length === 2);

  return { aunt: guests[0], eachGuest: (look) => () => guests.map(look) };
}

async function shareScreen() {
  await press('Share screen');
  await eventually('the capture', () => webRtc.openDevices().includes('screen'));
  await settle();

  // On iOS, the user now starts the broadcast in the system's picker, and a picture arrives.
  await eventually('the share', () => {
    videoViews().forEach((view) => view.props.onDimensionsChange?.());

    return control('Stop sharing');
  });
}

test('check 2: a guest who opens the shared link appears in the participant list', async () => {
  await guestJoins(await makeVideoRoom(), 'Grandson');

  await press('People');

  await expect(texts).toBecome(showing('Grandson', 'Guest'));
});

test('check 2: owner and guest get each other’s picture, and the guest hears the owner', async () => {
  const guest = await guestJoins(await makeVideoRoom(), 'Grandson');

  await expect(() => [...remotePictures(), guest.sees('Grandma'), guest.hears('Grandma')]).toBecome(
    ['front camera', 'user camera', true]
  );
});

test('check 3: muting silences the owner for everyone, and shows it', async () => {
  const { eachGuest } = await roomOfThree();

  await press('Mute');

  await expect(
    eachGuest(({ hears, peer }) => ({ heard: hears('Grandma'), muted: peer('Grandma').muted }))
  ).toBecome(Array(2).fill({ heard: false, muted: true }));
});

test('check 3: everyone sees the back camera after a switch', async () => {
  const { eachGuest } = await roomOfThree();

  await press('Switch camera');

  await expect(eachGuest(({ sees }) => sees('Grandma'))).toBecome(
    Array(2).fill('environment camera')
  );
});

test('check 3: everyone gets a chat message', async () => {
  const { eachGuest } = await roomOfThree();
  await press('Chat');

  await type('Message', 'Dinner at six');
  await press('Send');

  await expect(eachGuest(({ chat }) => chat())).toBecome(Array(2).fill(['Grandma: Dinner at six']));
});

test('check 3: everyone sees a shared screen', async () => {
  const { eachGuest } = await roomOfThree();

  await shareScreen();

  await expect(eachGuest(({ sees }) => sees('Grandma'))).toBecome(['screen', 'screen']);
});

test('check 3: a guest’s mute shows on their tile', async () => {
  const { aunt } = await roomOfThree();

  await aunt.call.media.setMuted(true);

  expect(await screen.findByLabelText('Aunt, Guest, Muted')).toBeOnTheScreen();
});

test('check 3: a guest’s message is behind the unread mark', async () => {
  const { aunt } = await roomOfThree();

  aunt.call.sendChat('On my way');
  await press('Chat, Unread: 1');

  await expect(texts).toBecome(showing('On my way'));
});

test('the camera comes back when the system stops a share', async () => {
  const { aunt } = await roomOfThree();
  await shareScreen();
  await eventually('the screen', () => aunt.sees('Grandma') === 'screen');

  await webRtc.systemStops('screen');

  await expect(() => aunt.sees('Grandma')).toBecome('user camera');
});

test('the owner removes a guest', async () => {
  const { aunt } = await roomOfThree();

  await press('People', 'Remove Aunt', 'Remove');

  await expect(() => aunt.state().ending).toBecome('removed');
});

test('leaving frees camera and microphone at once', async () => {
  await roomOfThree();

  fireEvent.press(control('Leave'));

  expect(webRtc.openDevices()).toEqual([]);
});

test('leaving frees each picture’s stream before its track, as Android needs', async () => {
  await roomOfThree();

  fireEvent.press(control('Leave'));

  expect(webRtc.openStreams()).toBe(0);
});

test('the system holds the call, so that it goes on in the background', async () => {
  await makeVideoRoom();

  await expect(systemScreen.holdsCall).toBecome(true);
});

test('the screen stays awake in a room', async () => {
  await makeVideoRoom();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('a refused camera falls back to voice, with a way to the settings', async () => {
  jest.mocked(request).mockImplementation(async (asked) => {
    return asked.endsWith('CAMERA') ? 'blocked' : 'granted';
  });

  await makeVideoRoom();

  await expect(texts).toBecome(showing(/This is a voice call/, 'Open settings', 'Mute'));
});

test('a room link lets someone who is signed out join as a guest', async () => {
  const { link } = await newRoom();
  launchApp();
  await find('Sign in');

  const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  openLink({ url: link });
  await type('Your name', 'Aunt');
  await press('Join call', 'People');

  await expect(texts).toBecome(showing('Aunt', 'You · Guest'));
});

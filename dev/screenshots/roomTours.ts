import { roomLink } from '@farline/common/links';

import { originOf } from '../addresses';
import { fill, joinAs, press } from '../browser/steps';
import type { Studio } from './studio';

const REFUSE_DEVICES = 'navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error())';

async function makeRoom({ ports, newUser }: Studio, ownerName: string, kind: 'voice' | 'video') {
  const owner = await newUser(ownerName);
  const { slug } = await owner.call('createRoom', { requestId: 'room', kind, guestsMayRing: true });

  return {
    owner,
    link: roomLink(originOf(ports.web), slug),
    linkInApp: roomLink(originOf(ports.preview), slug),
  };
}

export async function tourRinging({ openApp, newUser, shoot }: Studio) {
  const uncle = await newUser('Uncle');
  const callee = await openApp(uncle);
  const caller = await openApp(await newUser('Niece'));

  await fill(caller, 'Ring a user', uncle.email);
  await press(caller, 'Video call');
  await shoot(caller, 'ring-outgoing', 'Ringing');
  await shoot(callee, 'ring-incoming', 'Incoming video call');

  await press(caller, 'Hang up');
  await fill(callee, 'Ring a user', 'nobody@example.com');
  await press(callee, 'Voice call');
  await shoot(callee, 'ring-no-such-user', 'No user with that email');
}

export async function tourJoinPage(studio: Studio) {
  const { open, shoot } = studio;
  const { link, linkInApp } = await makeRoom(studio, 'Grandpa', 'voice');

  await shoot(await open(link.slice(0, -1)), 'web-join-dead-link', 'no longer works');
  await shoot(await open(link, 'delete window.RTCPeerConnection'), 'web-join-unsupported', 'Copy');

  const listener = await open(link, REFUSE_DEVICES);
  await joinAs(listener, 'Neighbour');
  await shoot(listener, 'web-join-waiting', 'You are a listener');

  const app = await open(linkInApp, REFUSE_DEVICES);
  await shoot(app, 'room-lobby', 'invited you');

  await joinAs(app, 'Nephew');
  await shoot(app, 'room-voice', /^0:\d\d/);
}

export async function tourRoom(studio: Studio) {
  const { open, openApp, shoot } = studio;
  const { owner, link } = await makeRoom(studio, 'Grandma', 'video');
  const app = await openApp(owner);
  await shoot(app, 'calls', 'Video room');

  await press(app, 'Room options');
  await shoot(app, 'calls-room', 'What guests see');

  await press(app, 'What guests see');
  await shoot(app, 'calls-guest-preview', 'What guests see');
  await press(app, 'Back', 'Join call');
  await shoot(app, 'room-alone', 'Nobody else');

  const guest = await open(link);
  await shoot(guest, 'web-join', 'Grandma invited you');

  await joinAs(guest, 'Grandson');
  await joinAs(await open(link), 'Aunt');
  await press(guest, 'Mute');
  await shoot(guest, 'web-join-call', 'Aunt');

  await press(guest, 'Chat');
  await fill(guest, 'Message', 'We land at six. See you soon!');
  await press(guest, 'Send');
  await shoot(guest, 'web-join-chat', 'We land');
  await press(guest, 'People');
  await shoot(guest, 'web-join-people', 'Owner');
  await shoot(app, 'room', 'Aunt');

  await press(app, /^Chat/);
  await shoot(app, 'room-chat', 'We land');

  await press(app, 'Back to the call', 'People');
  await shoot(app, 'room-people', 'Lock room');

  await press(app, 'Remove Grandson', 'Remove');
  await shoot(guest, 'web-join-removed', 'removed you');
}

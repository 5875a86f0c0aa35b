import { checkNotifications } from 'react-native-permissions';

import { guestJoins } from '../support/app/otherPeople';
import { launchAs } from '../support/app/phone';
import { control, find, press, showing, texts, type } from '../support/app/screen';
import { eventually } from '../support/eventually';
import { advance, documentsOf, newEmail, newRoom, newUser } from '../support/runningStack';

async function ringFromApp(email) {
  await launchAs(await newUser('Traveller'));
  await type('Ring a user', email);
  await press('Voice call');
}

async function ringGrandma() {
  const grandma = await newUser('Grandma');
  await ringFromApp(grandma.email);
  await find('Calling…');

  const [{ id: callId }] = await documentsOf(grandma, 'calls');

  return { grandma, callId };
}

async function missCall() {
  const [callee, caller] = await Promise.all([newUser(), newUser('Traveller')]);
  const ring = (requestId) =>
    caller.call('ringByEmail', { requestId, email: callee.email, kind: 'voice' });

  await caller.call('endAppCall', { callId: (await ring('first')).id, deviceId: 'caller' });
  await launchAs(callee);

  return { callee, ring };
}

describe('ringing by email', () => {
  test('an unknown address is named', async () => {
    await ringFromApp(newEmail());

    await expect(texts).toBecome(showing('No user with that email'));
  });

  test('“Calling” turns to “Ringing” once a device confirms', async () => {
    const { grandma, callId } = await ringGrandma();

    await grandma.call('confirmRinging', { callId });

    await expect(texts).toBecome(showing('Ringing…'));
  });

  test('the caller sees “No answer” after 45 seconds', async () => {
    await ringGrandma();

    await advance(45_000);

    await expect(texts).toBecome(showing('No answer'));
  });
});

describe('a missed call', () => {
  test('leaves the Phone tab’s badge once the tab is opened', async () => {
    await missCall();

    await press('Phone, 1 missed call');

    await expect(() => control(/missed call/)).toBecome(undefined);
  });

  test('is rung back from Recents with one tap', async () => {
    await missCall();

    await press(/^Phone/, 'Recents', /^Traveller/);

    await expect(texts).toBecome(showing('Traveller', 'Calling…'));
  });

  test('lets the user block the caller', async () => {
    const { callee, ring } = await missCall();

    await press(/^Phone/, 'Recents', 'Details of the call with Traveller', 'Block');
    await eventually('the block', async () => (await documentsOf(callee, 'blocklist')).length);

    expect(await ring('second')).toMatchObject({ endReason: 'busy' });
  });
});

test('a guest’s ring shows the owner who is waiting', async () => {
  const { owner, slug } = await newRoom({ guestsMayRing: true });
  await launchAs(owner);

  void (await guestJoins(slug, 'Grandson')).call.ringOwner();

  await expect(texts).toBecome(showing('Grandson', 'A guest with your link', 'Answer'));
});

test('the Calls tab says when calls cannot ring', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'denied' });

  await launchAs(await newUser());

  await expect(texts).toBecome(showing(/Calls cannot ring/, 'Allow'));
});

test('a link pasted inside a message opens its room', async () => {
  const { link } = await newRoom();
  await launchAs(await newUser('Aunt'));
  await press('Join with a link');

  await type('Room link', `Come and say hello: ${link}, any time!`);
  await press('Continue');

  await expect(texts).toBecome(showing('Grandma invited you to a call'));
});

test('a deleted room leaves the list', async () => {
  await launchAs((await newRoom()).owner);

  await press('Room options', 'Delete room', 'Delete');

  await expect(texts).toBecome(showing('No rooms yet'));
});

import { screen } from '@testing-library/react-native';
import { WaveFile } from 'wavefile';

import {
  OUTSIDE_NUMBER,
  SOLD_OUT_AREA_CODE,
  TEST_NUMBERS,
} from '../../dev/phone-network/testNumbers';
import { callFromDialer } from '../support/app/dialing';
import { hardware } from '../support/app/hardware';
import { launchAs } from '../support/app/phone';
import { find, press, showing, texts, type } from '../support/app/screen';
import { eventually } from '../support/eventually';
import {
  advance,
  documentsOf,
  latestOutsideCall,
  newRenter,
  newUser,
  outside,
} from '../support/runningStack';

describe('renting', () => {
  async function search(areaCode) {
    const user = await launchAs(await newUser());

    await press('Settings', /^Your number/);
    await type('Area code', areaCode);
    await press('Find numbers');

    return user;
  }

  async function rentMonthly() {
    const user = await search('415');
    await press(/^\+1 415/, /^Monthly/, 'Rent this number');

    return user;
  }

  test('check 7: the Number screen shows active, with 0/200 minutes used', async () => {
    await rentMonthly();

    await expect(texts).toBecome(showing(/^\+1 415/, 'Active', '0/200 minutes used'));
  });

  test('check 7: the number is the caller ID of the next call', async () => {
    const user = await rentMonthly();
    await find('Active');
    await press('Back');

    await callFromDialer(TEST_NUMBERS.echo);

    const [{ e164 }] = await documentsOf(user, 'numbers');
    expect(await latestOutsideCall()).toMatchObject({ from: e164 });
  });

  test('the limits are shown before paying', async () => {
    await search('415');

    await expect(texts).toBecome(showing(/emergency calls or send texts, and some banks/));
  });

  test('an area code with no numbers says so', async () => {
    await search(SOLD_OUT_AREA_CODE);

    await expect(texts).toBecome(showing(/That area code has no numbers/));
  });
});

describe('a 20-second message after an unanswered call', () => {
  async function leaveMessage() {
    const { number } = await launchAs(await newRenter());

    await outside.dial({ from: OUTSIDE_NUMBER, to: number, messageSeconds: 20 });
    await find('Decline');
    await advance(30_000);
  }

  async function secondsOfSoundAt(url) {
    const wave = new WaveFile(new Uint8Array(await (await fetch(url)).arrayBuffer()));
    const secondOf = (level, index) =>
      level > 1000 ? Math.floor(index / wave.fmt.sampleRate) : [];

    return new Set([...wave.getSamples()].flatMap(secondOf)).size;
  }

  test('check 9: the Phone tab’s badge shows 1', async () => {
    await leaveMessage();

    expect(await screen.findByRole('tab', { name: /missed call/ })).toHaveTextContent('1Phone');
  });

  test('check 9: Voicemail shows a new message of 0:20', async () => {
    await leaveMessage();

    await press(/^Phone/, 'Voicemail');

    await expect(texts).toBecome(showing('+1 202 555 0199', / · 0:20$/, 'New'));
  });

  test('check 9: Play gives the player 20 seconds of sound', async () => {
    await leaveMessage();

    await press(/^Phone/, 'Voicemail', /0:20/, 'Play');

    const url = await eventually('the player', () => hardware.playedUrl);
    expect(await secondsOfSoundAt(url)).toBe(20);
  });

  test('can be deleted', async () => {
    await leaveMessage();

    await press(/^Phone/, 'Voicemail', /0:20/, 'Delete voicemail', 'Delete');

    await expect(texts).toBecome(showing('No voicemail'));
  });
});

describe('a blocked caller', () => {
  async function blockThenDial() {
    const user = await launchAs(await newRenter());
    await press('Settings', 'Blocklist');
    await type('Number to block', '(202) 555-0199');
    await press('Block', 'Back');
    await eventually('the block', async () => (await documentsOf(user, 'blocklist')).length);

    return outside.dial({ from: OUTSIDE_NUMBER, to: user.number });
  }

  test('check 10: the caller hears busy', async () => {
    const callId = await blockThenDial();

    await expect(() => outside.callerHears(callId)).toBecome('busy');
  });

  test('check 10: Recents shows the call as blocked', async () => {
    await blockThenDial();

    await press('Phone', 'Recents');

    await expect(texts).toBecome(showing('+1 202 555 0199', 'Incoming · Blocked'));
  });
});

describe('texts', () => {
  async function openMessages() {
    const { number: to } = await launchAs(await newRenter());

    await outside.sendText({ from: '72975', to, body: 'Your code is 481516.' });
    await outside.sendText({ from: OUTSIDE_NUMBER, to, body: 'Are you free?' });
    await outside.sendText({ from: OUTSIDE_NUMBER, to, body: 'Call me' });
    await outside.eventsDelivered();
    await press('Messages');
  }

  test('are grouped by sender, with unread marks', async () => {
    await openMessages();

    await expect(texts).toBecome(showing('+1 202 555 0199', '2 new', '72975', '1 new'));
  });

  test('offer a code to copy', async () => {
    await openMessages();

    await press(/^72975/);

    await expect(texts).toBecome(showing('Copy 481516', 'Sending texts not available'));
  });

  test('show a contact’s name once the sender is saved', async () => {
    await openMessages();
    await press(/^\+1 202/, 'Save contact');

    await type('Name', 'Accountant');
    await press('Save');

    await expect(texts).toBecome(showing('Accountant', 'Call me'));
  });
});

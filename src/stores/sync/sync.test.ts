import fc from 'fast-check';

import { createContactServer, startDevice } from '../../../tests/support/syncedDevices';

jest.useFakeTimers();

async function twoDevices() {
  const server = createContactServer();

  return [await startDevice(server), await startDevice(server)];
}

async function reconnect(...devices) {
  for (const device of devices) {
    device.setOnline(true);
    await device.flush();
  }
}

test('queued edits replay in order', async () => {
  const [phone, tablet] = await twoDevices();
  phone.setOnline(false);
  await phone.save('a', 'First');
  await phone.save('a', 'Second');

  await reconnect(phone);

  expect(tablet.names()).toEqual({ a: 'Second' });
});

test('the last write to reach the server wins', async () => {
  const [phone, tablet] = await twoDevices();
  phone.setOnline(false);
  await phone.save('a', 'From the phone');
  await tablet.save('a', 'From the tablet');

  await reconnect(tablet, phone);

  expect(tablet.names()).toEqual({ a: 'From the phone' });
});

test('a delete beats a later edit', async () => {
  const [phone, tablet] = await twoDevices();
  phone.setOnline(false);
  await tablet.remove('a');
  await phone.save('a', 'Edited');

  await reconnect(tablet, phone);

  expect(phone.names()).toEqual({});
});

test('a refused edit is reported, and holds up nothing after it', async () => {
  const [phone] = await twoDevices();
  await phone.save('refused', '');
  await phone.save('next', 'Plumber');

  await phone.flush();

  expect([phone.seen.refused, phone.names()]).toEqual([['refused'], { next: 'Plumber' }]);
});

test('a launch with no changed contacts reads none of them', async () => {
  const [phone] = await twoDevices();
  await phone.save('a', 'Plumber');
  await phone.flush();
  phone.seen.documentsRead = 0;

  await phone.restart();

  expect(phone.seen.documentsRead).toBe(0);
});

const step = fc.record({
  device: fc.constantFrom(0, 1),
  act: fc.constantFrom('save', 'save', 'save', 'remove', 'offline', 'online', 'restart', 'flush'),
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
});

/** A contact that was never deleted must end with the last name that one of the devices gave it. */
function acceptableNames(steps) {
  const lastSave = (id, device) =>
    steps.findLastIndex((one) => one.act === 'save' && one.id === id && one.device === device);
  const wasRemoved = (id) => steps.some((one) => one.act === 'remove' && one.id === id);

  return Object.fromEntries(
    steps
      .filter(({ act, id }) => act === 'save' && !wasRemoved(id))
      .map(({ id }) => [id, expect.stringMatching(`^(${lastSave(id, 0)}|${lastSave(id, 1)})$`)])
  );
}

test('two devices end up the same, with nothing lost, through disconnects and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const devices = await twoDevices();

      for (const [index, { device, act, id }] of steps.entries()) {
        const { setOnline, ...acts } = devices[device];
        const network = { offline: () => setOnline(false), online: () => setOnline(true) };

        await { ...acts, ...network }[act](id, String(index));
      }
      await reconnect(...devices);

      expect(devices.map(({ names }) => names())).toEqual([
        acceptableNames(steps),
        devices[0].names(),
      ]);
    }
  );

  await fc.assert(property, { seed: 6, numRuns: 200 });
});

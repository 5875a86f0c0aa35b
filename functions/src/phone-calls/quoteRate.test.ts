import { createPaidServer, PARIS, RENTED_NUMBER } from '../../../tests/support/paidServer';
import { refusal } from '../../../tests/support/testServer';

let server;
beforeEach(() => {
  server = createPaidServer();
});

test('a quote gives the number, destination, price and balance', async () => {
  const user = await server.addCustomer({ cents: 25 });

  expect(await user.quote('01 99 00 12 34', 'FR')).toEqual({
    e164: PARIS,
    destination: 'France',
    countryCode: 'FR',
    centsPerMinute: 10,
    balanceCents: 25,
    callerId: null,
  });
});

test('a quote names the rented number as the caller ID', async () => {
  const user = await server.addRenter();

  expect(await user.quote(PARIS)).toMatchObject({ callerId: RENTED_NUMBER });
});

test.each([
  ['911', 'FR', 'emergency-number'],
  ['15', 'FR', 'emergency-number'],
  ['+33 1', 'US', 'invalid-number'],
  ['+49 30 23125000', 'US', 'destination-not-supported'],
  ['+33 8 99 12 34 56', 'US', 'destination-not-supported'],
])('%s dialed in %s is neither quoted nor called: %s', async (number, region, code) => {
  const user = await server.addCustomer({ cents: 25 });

  await expect(user.quote(number, region)).rejects.toEqual(refusal(code));
  await expect(user.dial({ number, region })).rejects.toEqual(refusal(code));
});

test.each([
  [PARIS, 'carrier-unavailable'],
  ['112', 'emergency-number'],
])('without a carrier, %s is refused as %s', async (number, code) => {
  const user = await server.addCustomer();
  server.carrier.available = false;

  await expect(user.quote(number)).rejects.toEqual(refusal(code));
});

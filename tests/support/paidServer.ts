import { randomUUID } from 'node:crypto';

import { handleCarrierEvent } from '../../functions/src/carrier-events/handleCarrierEvent';
import { postEntry, readBalance } from '../../functions/src/credit/ledger';
import { loadRates } from '../../functions/src/rates/loadRates';
import { createFakeCarrier, NUMBERS_FOR_RENT } from './fakeCarrier';
import { createFakeStore } from './fakeStore';
import { createTestServer, read, readAll } from './testServer';

// Outages are staged on purpose here, and their reports would bury a real failure.
jest.mock('firebase-functions/logger');

export const [RENTED_NUMBER, OTHER_NUMBER] = NUMBERS_FOR_RENT;
export const OUTSIDE_CALLER = '+14155550123';

/** Costs 10 cents a minute. */
export const PARIS = '+33199001234';
export const FRANCE = { countryCode: 'FR', prefix: '33', name: 'France', centsPerMinute: 10 };

/** A test server with a carrier and a store in memory, and the steps that paid tests share. */
export function createPaidServer() {
  let network;
  const server = createTestServer((clock) => {
    const fake = createFakeCarrier(clock);
    network = fake.network;

    return { carrier: fake.carrier, receipts: createFakeStore(clock) };
  });
  const { deps } = server;
  const { db, clock, carrier, receipts: store } = deps;

  let ratesLoaded;
  const loadRatesOnce = () => (ratesLoaded ??= loadRates(db, [FRANCE], clock.now()));

  /** Hands over the given events, or else those that are waiting, and returns them. */
  async function deliver(events = network.takeEvents()) {
    for (const event of events) await handleCarrierEvent(deps, event);

    return events;
  }

  /** Moves the clock with every task lost, which is also the quick way through a long call. */
  async function skip(ms) {
    server.loseTasks();
    await server.advance(ms);
  }

  /** An outside phone dials a rented number. Returns the call's id. */
  async function ring({ to = RENTED_NUMBER, from = OUTSIDE_CALLER } = {}) {
    const callId = network.dialIn(to, from);
    await deliver();

    return callId;
  }

  async function leaveVoicemail({ durationMs = 20_000, ...parties } = {}) {
    const callId = await ring(parties);
    await server.advance(30_000 + durationMs);
    network.record(callId, durationMs);

    return { voicemailId: callId, events: await deliver() };
  }

  function sendText(body, { to = RENTED_NUMBER, from = OUTSIDE_CALLER } = {}) {
    network.text(to, from, body);

    return deliver();
  }

  /** An open account with this much credit, and what its app can do. */
  async function addCustomer({ cents = 0, ...details } = {}) {
    const person = await server.addUser(details);
    const { id: userId, data, call } = person;

    if (cents > 0) {
      const opening = { userId, kind: 'topup', refId: 'opening', createdAt: clock.now() };
      await db.runTransaction(async (tx) => postEntry(db, tx, { ...opening, amountCents: cents }));
    }

    async function quote(number, region = 'US') {
      await loadRatesOnce();

      return call('quoteRate', { number, region });
    }

    async function dial(request) {
      await loadRatesOnce();
      const usual = { number: PARIS, region: 'US', centsPerMinute: 10, offer: 'offer' };

      return (await call('placeCall', { ...usual, requestId: randomUUID(), ...request })).callId;
    }

    /** Places a call that is answered at once. */
    async function connect(request) {
      const callId = await dial(request);
      network.pickUp(callId);
      await deliver();

      return callId;
    }

    return {
      ...person,
      quote,
      dial,
      connect,
      answer: (callId, { deviceId = 'phone', device = 'app' } = {}) =>
        call('answerPhoneCall', { callId, deviceId, device, offer: 'offer' }),
      hangUp: (callId, deviceId = 'phone') => call('endPhoneCall', { callId, deviceId }),
      topUp: (receipt = store.sell('credit_500')) => call('topUp', { receipt }),
      rent: ({ e164 = RENTED_NUMBER, receipt = store.sell('number_monthly') } = {}) =>
        call('buyNumber', { e164, receipt }),

      balance: () => readBalance(db, userId),
      debits: () => readAll(data.ledger.where('amountCents', '<', 0)),
      record: (callId) => read(data.calls.doc(callId)),
    };
  }

  /** A customer who rents `RENTED_NUMBER`. `number()` reads it as it stands. */
  async function addRenter({ usedSeconds, productId = 'number_monthly', ...details } = {}) {
    const customer = await addCustomer(details);
    const receipt = store.sell(productId);
    const document = customer.data.numbers.doc((await customer.rent({ receipt })).id);

    if (usedSeconds) await document.update({ includedUsedSeconds: usedSeconds });

    return { ...customer, receipt, number: () => read(document) };
  }

  const steps = { deliver, skip, ring, leaveVoicemail, sendText, addCustomer, addRenter };

  return { ...server, ...steps, carrier, network, store };
}

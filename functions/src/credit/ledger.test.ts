import { Refusal } from '@farline/common/api/errors';
import fc from 'fast-check';

import { DAY } from '../../../tests/support/fakeStore';
import { createPaidServer } from '../../../tests/support/paidServer';
import { readAll } from '../../../tests/support/testServer';

const ALLOWANCE_LEFT = 45;

/** Things that can happen in any order. A refusal is a fair answer to most of them. */
function createMoves(server, user) {
  const { network, store } = server;
  const receipts = [];
  const pastEvents = [];
  const latestCall = () => [...network.calls.keys()].at(-1);

  const moves = {
    async callOut() {
      network.pickUp(await user.dial());
    },
    callIn: async () => user.answer(await server.ring()),
    hangUp: () => latestCall() && user.hangUp(latestCall()),
    farEndHangsUp: () => latestCall() && network.end(latestCall()),
    wait7Seconds: () => server.advance(7000),
    wait61Seconds: () => server.advance(61_000),
    topUp() {
      receipts.push(store.sell('credit_500'));

      return user.topUp(receipts.at(-1));
    },
    repeatReceipt: () => receipts[0] && user.topUp(receipts[0]),
    deliverEvents: async () => pastEvents.push(...(await server.deliver())),
    delayEvents: () => pastEvents.push(...network.takeEvents()),
    repeatEventsBackwards: () => server.deliver(pastEvents.slice(-4).reverse()),
    loseEvents: () => network.takeEvents(),
    loseTasks: () => server.loseTasks(),
    sweep: () => server.sweep(),
  };

  async function play(name) {
    try {
      await moves[name]();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  return { play, receipts };
}

const mishaps = fc.array(
  fc.constantFrom(
    'topUp',
    'repeatReceipt',
    'deliverEvents',
    'repeatEventsBackwards',
    'loseTasks',
    'sweep'
  ),
  { maxLength: 2 }
);
const eventsFate = fc.constantFrom('deliverEvents', 'delayEvents', 'loseEvents');
const wait = fc.constantFrom('wait7Seconds', 'wait61Seconds');
const oneCall = fc.tuple(
  fc.constantFrom('callOut', 'callIn'),
  eventsFate,
  wait,
  mishaps,
  wait,
  fc.constantFrom('hangUp', 'farEndHangsUp'),
  eventsFate,
  mishaps
);
const stories = fc.array(oneCall, { minLength: 3, maxLength: 3 }).map((calls) => calls.flat(2));

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** Worked out from the carrier's own account of the call. */
function fairCost({ outcome }, { includedSeconds, centsPerMinute }) {
  const seconds = outcome?.answeredAt ? (outcome.endedAt - outcome.answeredAt) / 1000 : 0;

  return Math.ceil((seconds - includedSeconds) / 60) * centsPerMinute;
}

test('calls, top-ups, repeats and lost events never lose, double or give away a cent', async () => {
  const booksBalance = async (cents, story) => {
    const server = createPaidServer();
    const user = await server.addRenter({ cents, usedSeconds: 12_000 - ALLOWANCE_LEFT });
    const { play, receipts } = createMoves(server, user);

    for (const move of story) {
      await play(move);
      expect(await user.balance()).toBeGreaterThanOrEqual(0);
    }
    await server.skip(5 * DAY);
    await server.sweep();

    const ledger = await readAll(user.data.ledger);
    const calls = await readAll(user.data.calls);
    const balance = await user.balance();

    expect(balance).toBe(sum(ledger.map((entry) => entry.amountCents)));
    expect(balance).toBe(cents + 500 * receipts.length - sum(calls.map((call) => call.costCents)));
    expect(balance).toBeGreaterThanOrEqual(0);
    expect(sum(calls.map((call) => call.includedSeconds))).toBeLessThanOrEqual(ALLOWANCE_LEFT);

    for (const call of calls) {
      const debits = ledger.filter((entry) => entry.refId === call.id);

      expect(call.costCents).toBe(fairCost(server.network.find(call.id), call));
      expect(debits.map((debit) => -debit.amountCents)).toEqual(
        call.costCents ? [call.costCents] : []
      );
    }
  };

  await fc.assert(fc.asyncProperty(fc.integer({ min: 10, max: 45 }), stories, booksBalance), {
    seed: 25,
    numRuns: 8,
    // Shrinking against the emulator would outlast the test's time limit.
    endOnFailure: true,
  });
});

import { createFakeDevice } from '../../../tests/support/calls/fakeDevice';
import { createNegotiation } from './negotiation';

const offer = (round) => ({ type: 'offer', round, firstRound: 1, sdp: `{"address":${round}}` });
const candidates = (round) => ({ type: 'candidates', round, candidates: [`of round ${round}`] });

async function receiveAll(signals) {
  const connection = createFakeDevice().platform.connect();
  connection.createDataChannel();

  const negotiation = createNegotiation(connection, async () => {});
  for (const signal of signals) await negotiation.receive(signal);
  negotiation.stop();

  return connection;
}

test('candidates that outrun their offer are held for it', async () => {
  const connection = await receiveAll([candidates(1), offer(1)]);

  expect(connection.candidates).toEqual(['of round 1']);
});

test('candidates of an earlier round are dropped', async () => {
  const connection = await receiveAll([offer(2), candidates(1), candidates(2)]);

  expect(connection.candidates).toEqual(['of round 2']);
});

test('an offer that a later one has overtaken is dropped', async () => {
  const connection = await receiveAll([offer(2), offer(1)]);

  expect(connection.remote.address).toBe(2);
});

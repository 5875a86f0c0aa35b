import express from 'express';

import { SIGNED } from '../../../tests/support/fakeCarrier';
import {
  createPaidServer,
  OTHER_NUMBER,
  OUTSIDE_CALLER,
  RENTED_NUMBER,
} from '../../../tests/support/paidServer';
import { serveRoutes } from '../../../tests/support/serveRoutes';
import { readAll } from '../../../tests/support/testServer';
import { carrierEventRoute } from './route';

let server, renter;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter();
});

const parseAsFirebaseDoes = express.json({
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
});

async function announceCall(to, headers) {
  const app = express().post('/', parseAsFirebaseDoes, carrierEventRoute(server.deps));
  server.network.dialIn(to, OUTSIDE_CALLER);

  return fetch(await serveRoutes(app), {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(server.network.takeEvents()[0]),
  });
}

test('a signed event is handled before it is acknowledged', async () => {
  const response = await announceCall(RENTED_NUMBER, SIGNED);

  expect(response.status).toBe(204);
  expect(await readAll(renter.data.calls)).toHaveLength(1);
});

test('a forged event is refused and changes nothing', async () => {
  const response = await announceCall(RENTED_NUMBER, { 'x-signature': 'a guess' });

  expect(response.status).toBe(403);
  expect(await readAll(renter.data.calls)).toEqual([]);
});

test('an event that fails asks the carrier to send it again', async () => {
  server.network.fail('rejectAsBusy');

  const response = await announceCall(OTHER_NUMBER, SIGNED);

  expect(response.status).toBe(503);
});

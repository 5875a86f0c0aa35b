import { startWebhookSink } from '../../tests/contracts/standInRig';
import { createEventOutbox } from './eventOutbox';

const EVENT = { type: 'ringing', callId: 'call', at: 0 };
const QUICK_RETRIES = { retries: 3, minTimeout: 1, maxTimeout: 1 };

afterEach(() => jest.restoreAllMocks());

test('an event is sent again until the functions take it', async () => {
  const statuses = [503, 404, 200];
  const { url, webhooks } = await startWebhookSink(async () => statuses.shift());
  const outbox = createEventOutbox(url, QUICK_RETRIES);

  outbox.send(EVENT);
  await outbox.delivered();

  expect(webhooks.map(({ body }) => JSON.parse(body))).toEqual([EVENT, EVENT, EVENT]);
});

test('waiting fails when an event is given up', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { url } = await startWebhookSink(async () => 500);
  const outbox = createEventOutbox(url, QUICK_RETRIES);

  outbox.send(EVENT);

  await expect(outbox.delivered()).rejects.toThrow('answered 500');
});

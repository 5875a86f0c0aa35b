import { createPaidServer, OUTSIDE_CALLER, RENTED_NUMBER } from '../../../tests/support/paidServer';
import { readAll } from '../../../tests/support/testServer';
import { MARKS_AT_ONCE } from './texts';

let server, renter;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter();
});

const threads = () => readAll(renter.data.textThreads.orderBy('fromE164'));
const unreadTexts = () => readAll(renter.data.texts.where('read', '==', false));

test.each(['72975', 'Bank/Alerts'])('a text from %s is kept as it came', async (from) => {
  const body = ' <b>Code</b> 012345\n🙂';

  await server.sendText(body, { from });

  expect(await unreadTexts()).toMatchObject([{ fromE164: from, body }]);
});

test('a repeated text counts once', async () => {
  await server.deliver(await server.sendText('Hello'));

  expect(await threads()).toMatchObject([{ unreadCount: 1 }]);
});

test("a sender's thread shows the newest text, whichever arrives last", async () => {
  server.network.text(RENTED_NUMBER, OUTSIDE_CALLER, 'First');
  await server.advance(1000);
  server.network.text(RENTED_NUMBER, OUTSIDE_CALLER, 'Second');

  await server.deliver(server.network.takeEvents().reverse());

  expect(await threads()).toMatchObject([{ lastBody: 'Second', unreadCount: 2 }]);
});

test("reading a thread marks only that sender's texts", async () => {
  await server.sendText('Hello');
  await server.sendText('Your code', { from: '72975' });
  const [{ id: threadId }] = await threads();

  await renter.call('markTextsRead', { threadId });

  expect(await threads()).toMatchObject([{ unreadCount: 0 }, { unreadCount: 1 }]);
  expect(await unreadTexts()).toMatchObject([{ body: 'Your code' }]);
});

test('a thread longer than one batch is read to its end', async () => {
  const batch = server.deps.db.batch();
  for (let text = 0; text <= MARKS_AT_ONCE; text++) {
    batch.set(renter.data.texts.doc(), { threadId: 'long', read: false });
  }
  await batch.set(renter.data.textThreads.doc('long'), { unreadCount: MARKS_AT_ONCE + 1 }).commit();

  await renter.call('markTextsRead', { threadId: 'long' });

  expect(await readAll(renter.data.textThreads)).toEqual([{ unreadCount: 0 }]);
});

test('another user cannot mark a thread as read', async () => {
  await server.sendText('Hello');
  const [{ id: threadId }] = await threads();

  await (await server.addCustomer()).call('markTextsRead', { threadId });

  expect(await unreadTexts()).toHaveLength(1);
});

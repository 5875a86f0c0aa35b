import { MAX_CHAT_LENGTH } from '../../api/limits';
import { parsePeerMessage } from './peerMessages';

const chat = (text) => JSON.stringify({ type: 'chat', text });

test('a chat message may be 2,000 characters of any script', () => {
  const text = '👋'.repeat(MAX_CHAT_LENGTH);

  expect(parsePeerMessage(chat(text))).toEqual({ type: 'chat', text });
});

test('a peer cannot say who wrote a message', () => {
  const forged = JSON.stringify({ type: 'chat', text: 'Hello', authorName: 'Grandma' });

  expect(parsePeerMessage(forged)).toEqual({ type: 'chat', text: 'Hello' });
});

test.each([
  ['a message that is too long', chat('a'.repeat(MAX_CHAT_LENGTH + 1))],
  ['a blank message', chat(' \n')],
  ['a message that is not text', chat({ length: 1 })],
  ['a made-up state', JSON.stringify({ type: 'presence', presence: { muted: 1, video: 'x' } })],
  ['broken JSON', '{'],
  ['binary data', new ArrayBuffer(4)],
])('%s from a peer is dropped', (_title, data) => {
  expect(parsePeerMessage(data)).toBeNull();
});

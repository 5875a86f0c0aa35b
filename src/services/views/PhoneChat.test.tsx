import { MAX_CHAT_LENGTH } from '@farline/common/api/limits';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneChat } from './PhoneChat';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.useFakeTimers();

const texts = {
  placeholder: 'Message',
  send: 'Send',
  empty: 'No messages yet',
  tooLong: 'Too long',
};
const TOO_LONG = 'a'.repeat(MAX_CHAT_LENGTH + 1);

function showChat(...messages) {
  const onSend = jest.fn();
  const lines = messages.map((text, index) => ({
    id: `line-${index}`,
    authorId: 'guest',
    authorName: 'Grandma',
    text,
    sentAt: Date.now() + index,
  }));

  render(<PhoneChat lines={lines} ownId="me" texts={texts} onSend={onSend} />);

  return { onSend };
}

function send(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('an empty chat says so', () => {
  showChat();

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('a message names its author', () => {
  showChat('Hello');

  expect(screen.getByText('Grandma')).toBeOnTheScreen();
});

test('the inverted list starts with the newest message', () => {
  showChat('Line one', 'Line two');

  expect(screen.getAllByText(/^Line/)[0]).toHaveTextContent('Line two');
});

test('markup is shown as typed, at 18 points', () => {
  showChat('*bold* _slanted_ <b>tag</b>');

  expect(screen.getByText('*bold* _slanted_ <b>tag</b>')).toHaveStyle({ fontSize: 18 });
});

test('a link fetches no preview', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));

  showChat('See https://news.example/story');
  await screen.findByText(/news\.example/);

  expect(fetch).not.toHaveBeenCalled();
});

test('the send button is a 60-point target', () => {
  showChat();

  expect(screen.getByRole('button', { name: 'Send' })).toHaveStyle({ minWidth: 60, minHeight: 60 });
});

test.each([
  ['text without its outer spaces', '  Hello \n', ['Hello']],
  ['nothing for blank text', '   ', []],
  [
    'the longest message, counting an emoji once',
    '😀'.repeat(MAX_CHAT_LENGTH),
    ['😀'.repeat(MAX_CHAT_LENGTH)],
  ],
  ['nothing for a message over the limit', TOO_LONG, []],
])('sends %s', (_title, typed, sent) => {
  const { onSend } = showChat();

  send(typed);

  expect(onSend.mock.calls.flat()).toEqual(sent);
});

test('sending empties the field', () => {
  showChat();

  send('Hello');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a message over the limit stays in the field', () => {
  showChat();

  send(TOO_LONG);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TOO_LONG);
});

test('a message over the limit is explained', () => {
  showChat();

  send(TOO_LONG);

  expect(screen.getByText('Too long')).toBeOnTheScreen();
});

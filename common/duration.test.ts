import { formatDuration } from './duration';

test.each([
  [-1, '0:00'],
  [20.9, '0:20'],
  [61, '1:01'],
  [3723, '1:02:03'],
])('%d seconds read %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

import { findRoomSlug } from './links';

const SLUG = '0123456789abcdefABCDEF';
const LINK = `https://call.example.com/r/${SLUG}`;

test.each([
  LINK,
  ` ${SLUG}\n`,
  `farline://r/${SLUG}`,
  `Join me at ${LINK}. See you!`,
  `(${LINK})`,
  `<${LINK}/>`,
  `${LINK}?utm_source=mail&fbclid=abc#top`,
  `这是链接${LINK}。`,
  `https://mail.example.com/out?url=${encodeURIComponent(LINK)}&id=1`,
])('finds the room in %j', (pasted) => {
  expect(findRoomSlug(pasted)).toBe(SLUG);
});

test.each(['', 'Call me', LINK.slice(0, -1), `${LINK}0`])('finds no room in %j', (pasted) => {
  expect(findRoomSlug(pasted)).toBeNull();
});

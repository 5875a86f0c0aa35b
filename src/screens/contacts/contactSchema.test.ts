import { contactSchema, dialTextOf } from './contactSchema';

const SLUG = '0123456789abcdefABCDEF';

const parse = (fields) =>
  contactSchema('US', (key) => key).safeParse({
    ...{ name: 'Plumber', phone: '', link: '', favourite: false },
    ...fields,
  });

test('a link may be pasted with the message that it came in', () => {
  const { data } = parse({ link: `Call me: https://call.example.com/r/${SLUG}!` });

  expect(data.roomSlug).toBe(SLUG);
});

test.each(['202 555 0199 ext. 204', '202 555 0199,,1;2#'])('%j survives an edit', (phone) => {
  const saved = parse({ phone }).data;

  expect(parse({ phone: dialTextOf(saved) }).data).toEqual(saved);
});

test.each([
  [{ name: ' ', link: SLUG }, 'contacts.nameNeeded'],
  [{ phone: '555' }, 'errors.invalid-number'],
  [{ phone: '911' }, 'errors.emergency-number'],
  [{ link: 'https://example.com' }, 'rooms.notALink'],
])('%j is refused with %s', (fields, message) => {
  expect(parse(fields).error.issues).toMatchObject([{ message }]);
});

import { clientAddress } from './clientAddress';

test('an address that the client claims is passed over', () => {
  expect(clientAddress('198.51.100.1, 203.0.113.7')).toBe('203.0.113.7');
});

test('every IPv6 address of one household counts as one', () => {
  expect(clientAddress('2001:db8:1:2:aaaa:bbbb:cccc:dddd')).toBe('2001:db8:1:2::');
});

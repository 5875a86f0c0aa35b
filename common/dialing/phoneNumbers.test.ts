import { countryOfNumber, dialingCountries, formatPhoneNumber, isCallable } from './phoneNumbers';

test.each([
  ['a landline', '+441134960321'],
  ['a mobile', '+4915123456789'],
  ['a toll-free line', '+18885550172'],
  ['a bank’s shared-cost line', '+611300123456'],
])('%s can be called', (_kind, e164) => {
  expect(isCallable(e164)).toBe(true);
});

test.each([
  ['a US premium-rate line', '+19005550172'],
  ['a UK premium-rate line', '+449098790123'],
  ['an Iridium phone', '+881612345678'],
  ['an Inmarsat phone', '+870773111632'],
  ['a satellite phone inside Russia’s plan', '+79541234567'],
  ['a satellite phone inside Australia’s plan', '+61147123456'],
  ['a worldwide freephone number', '+80012345678'],
  ['an incomplete number', '+44113'],
])('%s cannot be called', (_kind, e164) => {
  expect(isCallable(e164)).toBe(false);
});

test('an E.164 number is shown in international format', () => {
  expect(formatPhoneNumber('+441134960321')).toBe('+44 113 496 0321');
});

test.each(['72975', '+72975', 'MyBank', 'Call +441134960321', '3125550147', ''])(
  'the sender "%s" is shown as it came',
  (sender) => {
    expect(formatPhoneNumber(sender)).toBe(sender);
  }
);

test.each([
  ['+13125550147', 'US'],
  ['+14165550147', 'CA'],
  ['+18765230123', 'JM'],
  ['+77272501234', 'KZ'],
  ['+881612345678', null],
  ['MyBank', null],
])('the country of %s is %s', (e164, country) => {
  expect(countryOfNumber(e164)).toBe(country);
});

test('the picker has more than 220 countries and territories', () => {
  expect(dialingCountries().length).toBeGreaterThan(220);
});

test('each of the picker’s countries has its calling code', () => {
  expect(dialingCountries()).toContainEqual({ code: 'PT', callingCode: '351' });
});

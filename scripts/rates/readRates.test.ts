import { readOptions } from './options';
import { readRates } from './readRates';

const NOW = new Date(2030, 5, 15, 12).getTime();

const read = (lines, ...flags) => readRates(lines.join('\n'), readOptions(flags), NOW);

function pricesIn(lines, ...flags) {
  const { rates } = read(lines, ...flags);

  return Object.fromEntries(rates.map((rate) => [rate.prefix, rate.centsPerMinute]));
}

describe('layout', () => {
  test.each([',', ';', '\t', '|'])('cells may be parted by %j', (delimiter) => {
    const lines = ['Rates, by prefix', `Prefix${delimiter}Rate`, `49${delimiter}0.02`];

    expect(pricesIn(lines)).toEqual({ 49: 2 });
  });

  test('terms, section headings, repeated headings and footers are passed over', () => {
    const lines = [
      'Tech prefix,1234,Rate plan,Gold',
      'Name,Prefix,Rate',
      'Europe,,',
      'Germany,49,0.02',
      'Name,Prefix,Rate',
      'Total Telecom,33,0.03',
      'Total,82,0.05',
      'Questions:,sales desk',
    ];

    expect(pricesIn(lines)).toEqual({ 49: 2, 33: 3 });
  });

  test.each([
    [[], 'no line of headings'],
    [['Germany,49,0.02'], 'no line of headings'],
    [['Prefix,Rate'], 'No rate is on offer'],
  ])('the sheet %j is refused: %s', (lines, message) => {
    expect(() => read(lines)).toThrow(message);
  });
});

describe('columns', () => {
  test.each([
    ['dialCode,RATE_USD', '49,0.02'],
    ['Préfixe,Tarif', '49,0.02'],
    ['Code,Prefix,Rate', 'DE,49,0.02'],
    ['Country code,Price', '49,0.02'],
    ['Country code,Dial code,Price', '49,49,0.02'],
    ['Prefix,Previous rate,New rate,Rate change', '49,0.05,0.02,Decrease'],
  ])('the headings %s are understood', (headings, row) => {
    expect(pricesIn([headings, row])).toEqual({ 49: 2 });
  });

  test('a country code and an area code are put together', () => {
    const lines = ['Country code,Area code,Rate', '49,,0.02', '1,876,0.28'];

    expect(pricesIn(lines)).toEqual({ 49: 2, 1876: 28 });
  });

  test('a range may take two columns', () => {
    const lines = ['Prefix from,Prefix to,Rate', '4915,4916,0.14', '33,33,0.03'];

    expect(pricesIn(lines)).toEqual({ 4915: 14, 4916: 14, 33: 3 });
  });

  describe.each([
    [
      ['Prefix,Peak,Off-peak', '4915,0.03,0.02'],
      /"Peak".*"Off-peak"/,
      '--price-column',
      'off-peak',
    ],
    [['Prefix,Rate,Rate', '4915,0.03,0.02'], /column 2.*column 3/, '--price-column', '3'],
    [['Code,Prefix,Rate', '7,4915,0.02'], /"Code".*"Prefix"/, '--prefix-column', 'Prefix'],
    [['Target,Rate', '4915,0.02'], /"Target", "Rate"/, '--prefix-column', 'Target'],
    [['CC,Prefix,Rate', '49,15,0.02'], /"Prefix".*"CC"/, '--country-code-column', 'CC'],
    [['Intl,Area code,Rate', '49,15,0.02'], /"Area code"/, '--country-code-column', 'Intl'],
  ])('the ambiguous sheet %j', (lines, columns, flag, choice) => {
    test('is refused with its columns and the flag that settles them', () => {
      expect(() => read(lines)).toThrow(new RegExp(`${columns.source}.*${flag}`));
    });

    test('is read with that flag', () => {
      expect(pricesIn(lines, flag, choice)).toEqual({ 4915: 2 });
    });
  });
});

describe('rows', () => {
  test('a prefix listed twice takes its dearest price and that row’s name', () => {
    const lines = ['Name,Prefix,Rate', 'Cheap,49,0.01', 'Dear,49,0.09', 'Middling,49,0.05'];

    expect(read(lines).rates).toMatchObject([{ name: 'Dear', centsPerMinute: 9 }]);
  });

  test('a sheet without names takes each prefix’s country', () => {
    const { rates } = read(['Prefix,Rate', '1,0.01', '1416,0.01', '77,0.01', '441534,0.01']);

    expect(rates.map((rate) => `${rate.countryCode} ${rate.name}`)).toEqual([
      'US United States',
      'CA Canada',
      'KZ Kazakhstan',
      'JE Jersey',
    ]);
  });

  test('a description that lacks its country gets it', () => {
    const { rates } = read(['Country,Description,Prefix,Rate', 'Germany,Mobile,4915,0.14']);

    expect(rates).toMatchObject([{ name: 'Germany - Mobile' }]);
  });

  test.each([
    ['a zero price', 'France,33,0'],
    ['no price', 'France,33'],
    ['no prefix', 'France,,0.03'],
    ['only words', 'France,soon,'],
    ['an unquoted decimal comma', 'France,33,1,25'],
    ['another delimiter', 'France;33;0.03'],
    ['an open quotation mark', '"France,33,0.03'],
  ])('a row with %s is refused by its line', (_fault, row) => {
    expect(() => read(['Name,Prefix,Rate', 'Germany,49,0.02', row])).toThrow(/^Line 3: /);
  });

  test('every bad row is named, counting blank lines and breaks inside cells', () => {
    const lines = ['Prefix,Rate', '', '"4915', '4916",0.14', '33,0', '34,free'];

    expect(() => read(lines)).toThrow(/^Line 5: .*"0".*\nLine 6: "free"/);
  });
});

describe('currencies and units', () => {
  describe.each([
    [['Prefix,rate_eur', '49,0.10']],
    [['Prefix,Rate', '49,0.10 €']],
    [['Prefix,Rate,Currency', '49,0.10,EUR']],
    [['ALL PRICES IN EUR', 'Prefix,Rate', '49,0.10']],
    [['Prefix,Rate', '49,0.10', 'Prices are in euros']],
  ])('the sheet in euros %j', (lines) => {
    test('is refused without an exchange rate', () => {
      expect(() => read(lines)).toThrow(/in EUR.*--exchange-rate/);
    });

    test('is converted with one', () => {
      expect(pricesIn(lines, '--exchange-rate', '1.1')).toEqual({ 49: 11 });
    });
  });

  test('rows in different currencies are refused', () => {
    const lines = ['Prefix,Rate,Currency', '49,0.10,USD', '33,0.10,EUR'];

    expect(() => read(lines)).toThrow('USD (line 2) and EUR (line 3)');
  });

  test('a currency that is not known is not taken for dollars', () => {
    expect(() => read(['Prefix,Rate,Currency', '49,0.10,Kronor'])).toThrow('in KRONOR');
  });

  test('an exchange rate is refused for a sheet in dollars', () => {
    const lines = ['Prefix,Rate', '49,0.10'];

    expect(() => read(lines, '--exchange-rate', '1.1')).toThrow('or pass --currency');
  });

  test('a heading in cents is read as cents', () => {
    expect(pricesIn(['prefix,centsPerMinute', '49,2.5'])).toEqual({ 49: 3 });
  });

  describe.each([
    ['a title speaks of cents', ['Prices in US cents', 'Prefix,Rate', '49,14']],
    ['most prices are implausible', ['Prefix,Rate', ...Array(10).fill('49,14')]],
  ])('when %s', (_sign, lines) => {
    test('the unit is asked for', () => {
      expect(() => read(lines)).toThrow('--unit cents');
    });

    test('--unit settles it', () => {
      expect(pricesIn(lines, '--unit', 'cents')).toEqual({ 49: 14 });
    });
  });

  test('a price a second is refused', () => {
    expect(() => read(['Prefix,Rate per second', '49,0.001'])).toThrow('not a price a minute');
  });
});

describe('terms', () => {
  const WITH_FEE = ['Prefix,Rate,Connection fee', '49,0.02,0.00', '33,0.03,0.05'];

  test('a connection fee is refused, since no call would recover it', () => {
    expect(() => read(WITH_FEE)).toThrow(/^Line 3: .*--ignore-column "Connection fee"/);
  });

  test('--ignore-column accepts the loss of the fee', () => {
    expect(pricesIn(WITH_FEE, '--ignore-column', 'Connection fee')).toEqual({ 49: 2, 33: 3 });
  });

  test.each([
    '2030-06-15',
    '2030-06-01T00:00:00Z',
    '20300601',
    '01/02/2030',
    '31.1.30',
    '1-Jun-2030',
    'June 1, 2030',
    '47484',
    'Immediate',
    '',
  ])('a rate in force since "%s" is taken', (date) => {
    expect(pricesIn(['Prefix;Rate;Effective date', `49;0.02;${date}`])).toEqual({ 49: 2 });
  });

  test.each([
    ['2030-06-16', 'not in force yet'],
    ['01/07/2030', 'may be past or future'],
    ['soon', 'is no date'],
  ])('a rate that starts on %s is refused: %s', (date, message) => {
    expect(() => read(['Prefix,Rate,Effective date', `49,0.02,${date}`])).toThrow(message);
  });

  test.each([
    ['Status', 'Blocked'],
    ['Valid until', '2030-06-14'],
  ])('a row whose %s is %s is left out', (heading, value) => {
    const lines = [`Prefix,Rate,${heading}`, '49,0.02,', `33,0,${value}`];

    expect(read(lines)).toMatchObject({ rates: [{ prefix: '49' }], withdrawnLines: [3] });
  });
});

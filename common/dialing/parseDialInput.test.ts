import { parseDialInput } from './parseDialInput';

const CHICAGO = '+13125550147';
const LEEDS = '+441134960321';
const BERLIN = '+493023125042';
const BANK = '+18885550172';

const INVALID = { kind: 'invalid' };
const number = (e164, postDial) => ({ kind: 'number', e164, postDial });

describe('national numbers', () => {
  test.each([
    ['(312) 555-0147', 'US', CHICAGO],
    ['1.312.555.0147', 'CA', CHICAGO],
    ['0113 496 0321', 'GB', LEEDS],
    ['113 496 0321', 'GB', LEEDS],
    ['44 113 496 0321', 'GB', LEEDS],
    ['030/23125-042', 'DE', BERLIN],
    ['30 23125042', 'DE', BERLIN],
    ['06 9876 5432', 'IT', '+390698765432'],
    ['011 15 4567-8901', 'AR', '+5491145678901'],
    ['0 15 21 99876-5432', 'BR', '+5521998765432'],
    ['8 (495) 987-65-43', 'RU', '+74959876543'],
    ['62812 34567', 'IN', '+916281234567'],
  ])('%s is read the way %s writes it', (typed, region, e164) => {
    expect(parseDialInput(typed, region)).toEqual(number(e164));
  });

  test('the region may be in lower case', () => {
    expect(parseDialInput('0113 496 0321', 'gb')).toEqual(number(LEEDS));
  });

  test('a region with no numbering plan has no national numbers', () => {
    expect(parseDialInput('0113 496 0321', 'AQ')).toEqual(INVALID);
  });

  test.each(['+52 1 55 9876 5432', '044 55 9876 5432', '045 55 9876 5432', '01 55 9876 5432'])(
    'the old Mexican form %s is brought up to date',
    (typed) => {
      expect(parseDialInput(typed, 'MX')).toEqual(number('+525598765432'));
    }
  );
});

describe('international numbers', () => {
  test.each([
    ['+44 (0)113 496 0321', 'US'],
    ['(+44) 113 496 0321', 'FR'],
    ['++44 113 496 0321', 'DE'],
    ['+011 44 113 496 0321', 'US'],
    ['00 +44 113 496 0321', 'ES'],
    ['+44 113 496 0321', 'AQ'],
  ])('%s overrides a picker on %s', (typed, region) => {
    expect(parseDialInput(typed, region)).toEqual(number(LEEDS));
  });

  test.each([
    ['011', 'US'],
    ['0011', 'AU'],
    ['010', 'JP'],
    ['8~10', 'BY'],
    ['009', 'NG'],
    ['000', 'KE'],
    ['119', 'CU'],
    ['00700', 'KR'],
    ['00 15', 'BR'],
    ['1230', 'CL'],
    ['013', 'IL'],
    ['990', 'FI'],
  ])('%s is an exit code in %s', (exitCode, region) => {
    expect(parseDialInput(`${exitCode} 44 113 496 0321`, region)).toEqual(number(LEEDS));
  });

  test.each([
    ['00', 'JP'],
    ['011', 'FR'],
    ['0011', 'US'],
  ])('a traveller’s own exit code %s works in %s', (exitCode, region) => {
    expect(parseDialInput(`${exitCode} 44 113 496 0321`, region)).toEqual(number(LEEDS));
  });

  test.each([
    ['00 91 81234 56789', '+918123456789'],
    ['009 1 812 345 6789', '+18123456789'],
  ])('the spacing of %s shows where the exit code ends', (typed, e164) => {
    expect(parseDialInput(typed, 'HK')).toEqual(number(e164));
  });
});

describe('links', () => {
  test.each([
    ['tel:+1-312-555-0147', undefined],
    ['TEL://%2B1%20312%20555%200147', undefined],
    ['callto://+13125550147/', undefined],
    ['<tel:+13125550147>', undefined],
    ['tel:+13125550147?utm_source=7', undefined],
    ['tel:+13125550147;npdi;isub=99', undefined],
    ['tel:555-0147;phone-context=+1-312', undefined],
    ['tel:+13125550147;ext=12', '12'],
    ['tel:+13125550147;postd=12', ',12'],
    ['tel:+13125550147%2C%2C12%23', ',,12#'],
    ['tel:+13125550147;12', ';12'],
  ])('%s is unwrapped', (typed, postDial) => {
    expect(parseDialInput(typed, 'DE')).toEqual(number(CHICAGO, postDial));
  });

  test.each(['tel:', 'tel:%2', 'tel:3125550147;phone-context=office.example'])(
    '%s names no public number',
    (typed) => {
      expect(parseDialInput(typed, 'US')).toEqual(INVALID);
    }
  );
});

describe('words around a pasted number', () => {
  test.each([
    'Tel: (312) 555-0147',
    'Tél. : 312 555 0147',
    'Tel/Fax: 312 555 0147',
    'Phone #312-555-0147',
    'Line 2: 312 555 0147',
    'Mobile+1 312 555 0147',
    '電話3125550147',
    '☎️ 312 555 0147',
    '“312 555 0147”',
    "'+13125550147",
    '312 555 0147 (WORK)',
    '312 555 0147 mobile',
    'Hello, call me on 312 555 0147, thanks!',
    'The number is 312 555 0147.',
  ])('%s gives the number alone', (typed) => {
    expect(parseDialInput(typed, 'US')).toEqual(number(CHICAGO));
  });

  test('the decimal that a spreadsheet adds is not dialed', () => {
    expect(parseDialInput('493023125042.0', 'DE')).toEqual(number(BERLIN));
  });

  test('a remark adds no digits where numbers vary in length', () => {
    expect(parseDialInput('030 23125042 Oma', 'DE')).toEqual(number(BERLIN));
  });
});

describe('spelled numbers', () => {
  test.each([
    ['1-888-FARLINE', 'US', '+18883275463'],
    ['1 888 farline', 'US', '+18883275463'],
    ['1-888-FARLINES', 'US', '+18883275463'],
    ['1-888-TAX-0172', 'US', '+18888290172'],
    ['312-555-TAXI', 'US', '+13125558294'],
    ['0800 FARLINE', 'DE', '+498003275463'],
  ])('%s is read by the keypad’s letters', (typed, region, e164) => {
    expect(parseDialInput(typed, region)).toEqual(number(e164));
  });
});

describe('digits for after the answer', () => {
  test.each([
    'x204',
    ' X 204',
    ', ext. 204',
    ' (ext 204)',
    ' Extension: 204',
    ' #204',
    ' extensión 204',
    ' anexo 204',
    ' poste 204',
    ' poste n° 204',
    ' Durchwahl 204',
    ' DW 204',
    ' ramal 204',
    ' ext. 204 (sales)',
  ])('"%s" is an extension', (suffix) => {
    expect(parseDialInput(`888 555 0172${suffix}`, 'US')).toEqual(number(BANK, '204'));
  });

  test.each([
    [',,3,*9#', ',,3,*9#'],
    [';44', ';44'],
    [', 12 34 #', ',1234#'],
    ['pp3w4', ',,3;4'],
    [' x20,1', '20,1'],
    [',1#2', ',1#2'],
    ['،٣', ',3'],
    [',,3125550147', ',,3125550147'],
  ])('"%s" keeps its pauses and waits', (suffix, postDial) => {
    expect(parseDialInput(`888 555 0172${suffix}`, 'US')).toEqual(number(BANK, postDial));
  });

  test('a pause with nothing after it is dropped', () => {
    expect(parseDialInput('888 555 0172,', 'US')).toStrictEqual({ kind: 'number', e164: BANK });
  });
});

describe('input that could dial a wrong number', () => {
  test.each([
    ['a digit short', '312 555 014', 'US'],
    ['a digit over', '312 555 01477', 'US'],
    ['a digit short behind 011', '0114 321 234', 'GB'],
    ['a foreign number without its plus', '441134960321', 'US'],
    ['a foreign number that passes for a local one', '4420 7946 0555', 'DE'],
    ['a letter O for a zero', '312 555 O147', 'US'],
    ['a letter O for the first zero', 'O31 234 5678', 'IT'],
    ['masked digits', '312-555-XXXX', 'US'],
    ['a name after a local number', '234 5678 mom', 'US'],
    ['letters after a number of open length', '030 23125 OMA', 'DE'],
    ['a figure in the label', 'Room 5 030 231250', 'DE'],
    ['an exit code that can be read two ways', '00918123456789', 'HK'],
    ['a footnote mark', '030 23125042¹', 'DE'],
    ['a number cut short', '030 231250…', 'DE'],
    ['a second ending', '030 23125042 / 43', 'DE'],
    ['two cells of a spreadsheet', '030 23125042\t7', 'DE'],
    ['two numbers and a comma', '312-555-0147, 312-555-0148', 'US'],
    ['two numbers and a word', '312-555-0147 or 312-555-0148', 'US'],
    ['two numbers run together', '030 23125 030 23126', 'DE'],
    ['a code that hides the caller', '#31#312 555 0147', 'US'],
    ['a labelled code that hides the caller', 'Dial *31# 312 555 0147', 'US'],
    ['a web address', 'https://example.com/3125550147', 'US'],
    ['an email address', '3125550147@example.com', 'US'],
    ['more text than any number needs', `312 555 0147${',1'.repeat(100)}`, 'US'],
  ])('%s is refused', (_kind, typed, region) => {
    expect(parseDialInput(typed, region)).toEqual(INVALID);
  });
});

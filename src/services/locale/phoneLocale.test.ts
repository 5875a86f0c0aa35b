import { NativeModules } from 'react-native';

const device = { getLocales: jest.fn(), getCountry: () => 'BR' };
NativeModules.RNLocalize = device;

const { readPhoneLocale } = jest.requireActual('./phoneLocale');

function prefer(languageTags) {
  device.getLocales.mockReturnValue(
    languageTags.map((languageTag) => {
      const [languageCode, countryCode] = languageTag.split('-');

      return { languageTag, languageCode, countryCode, isRTL: false };
    })
  );
}

test.each([
  [['pt-BR'], 'pt'],
  [['nl-NL', 'de-DE', 'en-US'], 'de'],
  [['ja-JP'], 'en'],
])('a device that prefers %j gets %s', (languageTags, language) => {
  prefer(languageTags);

  expect(readPhoneLocale()).toEqual({ language, country: 'BR' });
});

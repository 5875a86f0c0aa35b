import { LANGUAGES } from '@farline/common/locales/languages';
import { findBestLanguageTag, getCountry } from 'react-native-localize';

import type { DeviceLocale } from './locale';

export function readPhoneLocale(): DeviceLocale {
  return {
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    country: getCountry(),
  };
}

import type { Language } from '@farline/common/locales/languages';

export interface DeviceLocale {
  /** The best of our languages for this device. */
  language: Language;
  /** ISO 3166 code, such as US. */
  country: string;
}

export { CallDetail } from './CallDetail';
export { CountryPickerScreen } from './CountryPickerScreen';
export { PhoneScreen } from './PhoneScreen';
export { TopUpScreen } from './TopUpScreen';
export { VoicemailDetail } from './VoicemailDetail';

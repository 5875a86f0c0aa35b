export { parseAreaCode } from './areaCode';
export { parseDialInput, type DialInput } from './parseDialInput';
export { countryOfNumber, dialingCountries, formatPhoneNumber, isCallable } from './phoneNumbers';
export { postDialSteps, type PostDialStep } from './postDial';

export { BlocklistScreen } from './BlocklistScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { DisplayNameScreen } from './DisplayNameScreen';
export { SettingsScreen } from './SettingsScreen';

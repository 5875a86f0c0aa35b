import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from './clipboard';

export const phoneClipboard: Clipboard = SystemClipboard;

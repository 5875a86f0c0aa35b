import { darkPalette, lightPalette, type Palette } from '@farline/common/theme';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

/** True inside a call's screens, which are dark whatever the system's mode. */
export const InCallContext = createContext(false);

export function usePalette(): Palette {
  const inCall = useContext(InCallContext);
  const scheme = useColorScheme();

  return inCall || scheme === 'dark' ? darkPalette : lightPalette;
}

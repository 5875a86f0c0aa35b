import { TABLET_SHORT_SIDE } from '@farline/common/theme';
import { useWindowDimensions } from 'react-native';

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();

  return Math.min(width, height) >= TABLET_SHORT_SIDE;
}

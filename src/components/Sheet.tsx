import { motionMs, radius } from '@farline/common/theme';
import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Button } from './Button';
import { column, Stack } from './Layout';
import { Text } from './Text';

/** True under a call's screen. A sheet is its own window, and would show through it. */
export const CoveredContext = createContext(false);

export interface SheetProps {
  open: boolean;
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ open, title, closeLabel, onClose, children }: SheetProps) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const covered = useContext(CoveredContext);
  const still = useReducedMotion();

  if (covered) return null;

  return (
    <ReactNativeModal
      isVisible={open}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={still ? 'fadeIn' : 'slideInUp'}
      animationOut={still ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={motionMs.usual}
      animationOutTiming={motionMs.quick}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <View style={[styles.sheet, { backgroundColor: palette.panel, paddingBottom: bottom }]}>
        <ScrollView>
          <Stack>
            <Text role="heading" variant="title">
              {title}
            </Text>

            {children}
            <Button label={closeLabel} look="outline" onPress={onClose} />
          </Stack>
        </ScrollView>
      </View>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    ...column,
    maxHeight: '90%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
});

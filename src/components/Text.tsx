import { typography, type Palette } from '@farline/common/theme';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export const LARGEST_TEXT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const palette = usePalette();

  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[typography[variant], { color: palette[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

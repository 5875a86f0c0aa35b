import { radius, type IconName, type Palette } from '@farline/common/theme';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  onLongPress?: () => void;
  look?: 'filled' | 'outline' | 'plain';
  tone?: keyof Palette;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  look = 'outline',
  tone = 'accent',
  ...rest
}: IconButtonProps) {
  const palette = usePalette();

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        look === 'outline' && [styles.outline, { borderColor: palette[tone] }],
        look === 'filled' && [styles.filled, { backgroundColor: palette[tone] }],
      ]}
      {...rest}
    >
      <Icon name={icon} color={look === 'filled' ? palette.onFill : palette[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  outline: { borderWidth: 2, borderRadius: radius.md },
  filled: { borderRadius: radius.round },
});

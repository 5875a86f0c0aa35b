import { radius, spacing, type IconName } from '@farline/common/theme';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  look?: 'filled' | 'outline' | 'plain';
  tone?: 'accent' | 'green' | 'red';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, look = 'filled', tone = 'accent', icon, busy, disabled, grow } = props;
  const palette = usePalette();
  const ink = look === 'filled' ? 'onFill' : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        grow && styles.grow,
        look !== 'plain' && { borderColor: palette[tone] },
        look === 'filled' && { backgroundColor: palette[tone] },
      ]}
    >
      {busy && <ActivityIndicator color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} color={palette[ink]} size={24} />}

      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});

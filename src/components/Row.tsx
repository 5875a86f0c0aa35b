import { spacing, target, type IconName, type Palette } from '@farline/common/theme';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View, type AccessibilityProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  titleColor?: keyof Palette;
  /** Each becomes a line under the title. */
  details?: (string | false | null | undefined)[];
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, beside the part of the row that is pressed. */
  actions?: ReactNode;
  selected?: boolean;
  onPress?: () => unknown;
}

export function Row(props: RowProps) {
  const {
    title,
    titleColor,
    details = [],
    leading,
    trailing,
    actions,
    selected,
    onPress,
    ...access
  } = props;
  const palette = usePalette();

  const content = (
    <>
      {leading}

      <View style={styles.texts}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>

        {details.filter(Boolean).map((detail, line) => (
          <Text key={line} variant="small" color="supportingText" numberOfLines={4}>
            {detail}
          </Text>
        ))}
      </View>

      {trailing}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        { borderColor: palette.separator },
        selected && { backgroundColor: palette.tint },
      ]}
    >
      {onPress ? (
        <Touchable style={styles.main} onPress={onPress} {...access}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}

      {actions}
    </View>
  );
}

interface SettingRowProps {
  icon: IconName;
  label: string;
  hint?: string;
}

export function LinkRow({
  icon,
  label,
  hint,
  onPress,
}: SettingRowProps & { onPress: () => unknown }) {
  const palette = usePalette();

  return (
    <Row
      title={label}
      details={[hint]}
      leading={<Icon name={icon} color={palette.accent} />}
      trailing={<Icon name="forward" color={palette.outline} size={20} />}
      onPress={onPress}
    />
  );
}

interface ToggleRowProps extends SettingRowProps {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

export function ToggleRow({ icon, label, hint, on, onChange }: ToggleRowProps) {
  const palette = usePalette();

  // The whole row is the control, so the switch itself is only a picture.
  const picture = (
    <View aria-hidden style={styles.picture}>
      <Switch
        value={on}
        trackColor={{ false: palette.outline, true: palette.accent }}
        thumbColor={palette.onHeader}
      />
    </View>
  );

  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={hint}
      title={label}
      details={[hint]}
      leading={<Icon name={icon} color={palette.accent} />}
      trailing={picture}
      onPress={() => onChange(!on)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: target.row,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  picture: { pointerEvents: 'none' },
});

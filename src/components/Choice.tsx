import { radius, spacing, type IconName } from '@farline/common/theme';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  hint?: string;
  icon?: IconName;
  chosen: boolean;
  onChoose: () => void;
}

/** One of several options, of which one is chosen. */
export function Choice({ label, hint, icon, chosen, onChoose }: ChoiceProps) {
  const palette = usePalette();
  const colors = chosen
    ? { borderColor: palette.accent, backgroundColor: palette.tint }
    : { borderColor: palette.outline };

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.choice, colors]}
      onPress={onChoose}
    >
      {icon && <Icon name={icon} color={palette.accent} />}

      <View style={styles.texts}>
        <Text variant="strong">{label}</Text>

        {hint !== undefined && (
          <Text variant="small" color="supportingText">
            {hint}
          </Text>
        )}
      </View>

      {chosen && <Icon name="check" color={palette.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
});

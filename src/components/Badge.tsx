import { radius, spacing } from '@farline/common/theme';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

/** A count on a control's corner. The control's own label has to say it too. */
export function Badge({ count }: { count: number }) {
  const palette = usePalette();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: palette.red }]}>
      <Text variant="label" color="onFill" centered allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 24,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
});

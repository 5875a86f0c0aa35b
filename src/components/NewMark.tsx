import { radius, spacing } from '@farline/common/theme';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

/** Marks a row as unheard or unread, in words as well as colour. */
export function NewMark({ label }: { label: string }) {
  return (
    <View style={[styles.mark, { backgroundColor: usePalette().accent }]}>
      <Text variant="label" color="onFill">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: spacing.sm, borderRadius: radius.md },
});

import { spacing } from '@farline/common/theme';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  values: readonly Value[];
  selected: Value;
  labelOf: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({
  values,
  selected,
  labelOf,
  onSelect,
}: SegmentsProps<Value>) {
  const palette = usePalette();

  return (
    <View role="tablist" style={[styles.segments, { backgroundColor: palette.tint }]}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selected}
          style={[styles.segment, value === selected && { borderColor: palette.accent }]}
          onPress={() => onSelect(value)}
        >
          <Text variant="strong" color={value === selected ? 'accent' : 'supportingText'} centered>
            {labelOf(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
});

import { radius, spacing, target, typography } from '@farline/common/theme';
import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

import { LARGEST_TEXT_SCALE, Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const LINK_INPUT = { ...EMAIL_INPUT, inputMode: 'url' } as const;

export function Field({ label, hint, error, ...input }: FieldProps) {
  const palette = usePalette();
  const note = error ?? hint;

  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>

      <TextInput
        aria-label={label}
        accessibilityHint={note}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={palette.supportingText}
        style={[
          styles.input,
          { color: palette.text, backgroundColor: palette.page },
          { borderColor: error ? palette.red : palette.outline },
        ]}
        {...input}
      />

      {note !== undefined && (
        <Text variant="small" color={error ? 'red' : 'supportingText'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: target.minimum,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radius.md,
    fontSize: typography.input.fontSize,
  },
});

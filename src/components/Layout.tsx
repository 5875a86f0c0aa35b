import { radius, spacing } from '@farline/common/theme';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

/** Keeps lines readable on a tablet. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export function Scroller({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroller}>
      {children}
    </ScrollView>
  );
}

/** A padded stack of fields, buttons and text. Rows go beside it, since they pad themselves. */
export function Stack({ children }: PropsWithChildren) {
  return <View style={styles.stack}>{children}</View>;
}

/** Puts controls side by side, and wraps them when large text leaves no room. */
export function Inline({ children }: PropsWithChildren) {
  return <View style={styles.inline}>{children}</View>;
}

export function Card({ children }: PropsWithChildren) {
  return <View style={[styles.card, { backgroundColor: usePalette().panel }]}>{children}</View>;
}

/** The tinted band of controls under a header. */
export function Strip({ children }: PropsWithChildren) {
  return <View style={[styles.stack, { backgroundColor: usePalette().tint }]}>{children}</View>;
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="accent" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  scroller: { ...column, flexGrow: 1 },
  stack: { gap: spacing.md, padding: spacing.md },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  sectionTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});

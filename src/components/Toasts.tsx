import { radius, spacing } from '@farline/common/theme';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

import { column } from './Layout';
import { Notice } from './Notice';

const SHOWN_MS = { success: 3000, error: 8000 };

export function Toasts() {
  const { toasts } = useApp();
  const { toast } = useStore(toasts);
  const { top } = useSafeAreaInsets();
  const palette = usePalette();

  useEffect(() => {
    if (!toast) return;

    const timer = setTimeout(() => toasts.setState({ toast: null }), SHOWN_MS[toast.tone]);

    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;

  return (
    <View style={[styles.place, { top }]}>
      <View
        style={[
          styles.frame,
          { borderColor: toast.tone === 'error' ? palette.red : palette.green },
        ]}
      >
        <Notice {...toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0, padding: spacing.xs, pointerEvents: 'none' },
  frame: { ...column, borderWidth: 2, borderRadius: radius.md + 2 },
});

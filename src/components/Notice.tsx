import { errorCodeOf } from '@farline/common/api/errors';
import { radius, spacing, type IconName } from '@farline/common/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  info: { icon: 'info', color: 'supportingText' },
  success: { icon: 'check', color: 'green' },
  warning: { icon: 'warning', color: 'orange' },
  error: { icon: 'warning', color: 'red' },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  /** Runs from edge to edge, with square corners. */
  band?: boolean;
  children?: ReactNode;
}

export function Notice({
  text,
  tone = 'info',
  icon = LOOKS[tone].icon,
  band,
  children,
}: NoticeProps) {
  const palette = usePalette();
  const { color } = LOOKS[tone];

  useAnnouncement(tone === 'info' ? null : text);

  return (
    <View style={[styles.notice, band && styles.band, { backgroundColor: palette.panel }]}>
      <View style={styles.message}>
        <Icon name={icon} color={palette[color]} size={24} />

        <Text variant="small" color={color} style={styles.text}>
          {text}
        </Text>
      </View>

      {children}
    </View>
  );
}

/** Says why something failed, and draws nothing while nothing has. */
export function ErrorNotice({ error, children }: { error: Error | null; children?: ReactNode }) {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <Notice tone="error" text={t(`errors.${errorCodeOf(error)}`)}>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.sm + spacing.xs, borderRadius: radius.md },
  band: { borderRadius: 0, paddingHorizontal: spacing.md },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs },
  text: { flex: 1 },
});

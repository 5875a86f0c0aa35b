import { errorCodeOf } from '@farline/common/api/errors';
import { spacing, type IconName } from '@farline/common/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

import { IconDisc } from './Avatar';
import { Button } from './Button';
import { Text } from './Text';

interface HeroProps {
  emblem: ReactNode;
  title: string;
  hint?: string;
}

/** A centred emblem with a heading and one supporting line. */
export function Hero({ emblem, title, hint }: HeroProps) {
  return (
    <View style={styles.hero}>
      {emblem}

      <Text role="heading" variant="title" centered>
        {title}
      </Text>

      {hint !== undefined && (
        <Text color="supportingText" centered>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function Centered({ children }: { children: ReactNode }) {
  return <View style={styles.centered}>{children}</View>;
}

interface EmptyStateProps extends Omit<HeroProps, 'emblem'> {
  icon: IconName;
  children?: ReactNode;
}

export function EmptyState({ icon, children, ...texts }: EmptyStateProps) {
  return (
    <Centered>
      <Hero emblem={<IconDisc icon={icon} size={120} />} {...texts} />
      {children}
    </Centered>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const reason = t(`errors.${errorCodeOf(error)}`);

  useAnnouncement(reason);

  return (
    <Centered>
      <Hero
        emblem={<IconDisc icon="warning" tone="red" size={72} />}
        title={t('common.notLoaded')}
        hint={reason}
      />
      <Button label={t('common.retry')} onPress={onRetry} />
    </Centered>
  );
}

export function LoadingState() {
  const { t } = useTranslation();

  return (
    <Centered>
      <ActivityIndicator size="large" color={usePalette().accent} />

      <Text color="supportingText" centered>
        {t('common.loading')}
      </Text>
    </Centered>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  centered: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 440,
    padding: spacing.lg,
  },
});

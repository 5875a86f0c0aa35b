import { spacing } from '@farline/common/theme';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Screen, Segments, Text, Touchable } from '@/components';
import { useAccount } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/hooks/usePalette';

const SEGMENTS = ['keypad', 'recents', 'voicemail'] as const;

function BalanceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const palette = usePalette();
  const cents = useStore(useAccount().overview, ({ balanceCents }) => balanceCents);

  const amount = cents === null ? t('common.loading') : formats.dollars(cents);

  return (
    <Touchable
      aria-label={t('credit.balanceButton', { amount })}
      style={styles.balance}
      onPress={() => navigation.navigate('TopUp')}
    >
      <Icon name="wallet" color={palette.onHeader} size={24} />

      <Text variant="strong" color="onHeader">
        {cents !== null && amount}
      </Text>

      <Icon name="forward" color={palette.onHeader} size={16} />
    </Touchable>
  );
}

/** The header and segments that the Phone tab's three parts share. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { phoneTab } = useAccount();
  const selected = useStore(phoneTab, ({ segment }) => segment);

  return (
    <Screen title={t('tabs.Phone')} tabIcon="phone" action={<BalanceButton />}>
      <Segments
        values={SEGMENTS}
        selected={selected}
        labelOf={(segment) => t(`phone.${segment}`)}
        onSelect={(segment) => phoneTab.setState({ segment })}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});

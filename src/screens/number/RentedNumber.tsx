import type { PhoneNumber } from '@farline/common/api/documents';
import { INCLUDED_SECONDS } from '@farline/common/api/limits';
import { formatPhoneNumber } from '@farline/common/dialing';
import { allowanceAt, billedMinutes } from '@farline/common/money';
import { radius } from '@farline/common/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ManageSubscription, Notice, Text } from '@/components';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/hooks/usePalette';

import { RestoreButton } from './RestoreButton';

export function RentedNumber({ number }: { number: PhoneNumber }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const [openedAt] = useState(Date.now);

  const { includedUsedSeconds, allowanceResetsAt } = allowanceAt(number, openedAt);
  const used = billedMinutes(includedUsedSeconds);
  const total = billedMinutes(INCLUDED_SECONDS);
  const isActive = number.status === 'active';

  return (
    <>
      <Card>
        <Text variant="headline" centered selectable>
          {formatPhoneNumber(number.e164)}
        </Text>

        <Text variant="strong" color={isActive ? 'green' : 'orange'} centered>
          {t(`number.status.${number.status}`)}
        </Text>

        {isActive && (
          <Text centered>
            {t(`number.renews.${number.plan}`, { date: formats.day(number.periodEnd) })}
          </Text>
        )}
      </Card>

      {number.status === 'grace' && number.graceEndsAt !== null && (
        <Notice
          tone="error"
          text={t('number.graceWarning', { date: formats.day(number.graceEndsAt) })}
        />
      )}

      <Card>
        <Text variant="strong">{t('number.used', { used, total })}</Text>

        <View style={[styles.track, { borderColor: palette.outline }]}>
          <View style={{ flex: used / total, backgroundColor: palette.accent }} />
        </View>

        <Text variant="small" color="supportingText">
          {t('number.resets', { date: formats.day(allowanceResetsAt) })}
        </Text>
      </Card>

      <ManageSubscription />
      {!isActive && <RestoreButton />}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 14,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
});

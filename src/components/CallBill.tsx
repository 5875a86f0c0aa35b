import type { CallRecord } from '@farline/common/api/documents';
import { formatDuration } from '@farline/common/duration';
import { billedMinutes } from '@farline/common/money';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';

import { Card } from './Layout';
import { Text } from './Text';

/** A finished call's cost, with the arithmetic that leads to it. */
export function CallBill({ call }: { call: CallRecord }) {
  const { t } = useTranslation();
  const formats = useFormats();

  return (
    <Card>
      <Text variant="title" centered>
        {call.costCents > 0 ? formats.dollars(call.costCents) : t('bill.noCharge')}
      </Text>

      {call.includedSeconds > 0 && (
        <Text centered>
          {t('bill.included', { duration: formatDuration(call.includedSeconds) })}
        </Text>
      )}

      {call.billedSeconds > 0 && (
        <Text centered>
          {t('bill.arithmetic', {
            duration: formatDuration(call.billedSeconds),
            minutes: billedMinutes(call.billedSeconds),
            rate: formats.rate(call.centsPerMinute),
          })}
        </Text>
      )}
    </Card>
  );
}

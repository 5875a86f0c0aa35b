import { errorCodeOf } from '@farline/common/api/errors';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components';
import { useAccount, useApp } from '@/hooks/useApp';

import type { Pricing } from './useQuote';

const WORTH_RETRYING = ['offline', 'timeout', 'unknown', 'too-many-requests'];

/** Only a fresh quote, and credit for a minute at that price, enable Call. */
export function DialButton({ pricing, postDial }: { pricing: Pricing; postDial: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { desk } = useApp();
  const account = useAccount();
  const balance = useStore(account.overview, ({ balanceCents }) => balanceCents);

  const { fresh, error } = pricing;
  const needsCredit = fresh !== undefined && (balance ?? fresh.balanceCents) < fresh.centsPerMinute;

  if (error && WORTH_RETRYING.includes(errorCodeOf(error))) {
    return <Button grow label={t('common.retry')} busy={pricing.loading} onPress={pricing.retry} />;
  }

  return (
    <>
      <Button
        grow
        label={t('dialer.call')}
        icon={needsCredit ? undefined : 'phone'}
        tone="green"
        busy={pricing.loading}
        disabled={!fresh || needsCredit}
        onPress={() => fresh && desk.callPhone(account, fresh, postDial)}
      />

      {needsCredit && (
        <Button grow label={t('credit.topUp')} onPress={() => navigation.navigate('TopUp')} />
      )}
    </>
  );
}

import { errorCodeOf } from '@farline/common/api/errors';
import type { Quote } from '@farline/common/api/phoneCalls';
import { formatPhoneNumber, type DialInput } from '@farline/common/dialing';
import { affordableMinutes } from '@farline/common/money';
import { target, type Palette } from '@farline/common/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text, Touchable } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAccount } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';

import type { Pricing } from './useQuote';

function useCallerIdText(): (callerId: string | null | undefined) => string {
  const { t } = useTranslation();

  return (callerId) =>
    callerId
      ? t('dialer.callerId', { number: formatPhoneNumber(callerId) })
      : t('dialer.callerIdWithheld');
}

function Lines({
  main,
  rest = [],
  color,
}: {
  main: string;
  rest?: string[];
  color?: keyof Palette;
}) {
  useAnnouncement(color === 'supportingText' ? null : main);

  return (
    <View accessible style={styles.lines}>
      <Text variant={color === 'supportingText' ? 'small' : 'label'} color={color} centered>
        {main}
      </Text>

      {rest.map((line) => (
        <Text key={line} variant="small" color="supportingText" centered>
          {line}
        </Text>
      ))}
    </View>
  );
}

function OwnNumberLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callerIdText = useCallerIdText();
  const number = useStore(useAccount().overview, ({ rental }) => rental?.number);

  return (
    <Touchable style={styles.lines} onPress={() => navigation.navigate('Number')}>
      <Text variant="small" color="supportingText" centered>
        {callerIdText(number?.status === 'expired' ? null : number?.e164)}
      </Text>

      <Text variant="label" color="accent" centered>
        {t(number ? 'number.title' : 'number.get')}
      </Text>
    </Touchable>
  );
}

interface PriceLineProps {
  isEmpty: boolean;
  input: DialInput;
  pricing: Pricing;
}

/** Says what the typed number is and what it costs, or why it cannot be called. */
export function PriceLine({ isEmpty, input, pricing }: PriceLineProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const callerIdText = useCallerIdText();
  const balance = useStore(useAccount().overview, ({ balanceCents }) => balanceCents);

  const { fresh, lastSeen, loading, error } = pricing;
  const rateOf = (quote: Quote) => t('dialer.rate', { rate: formats.rate(quote.centsPerMinute) });
  const destinationOf = (quote: Quote) => `${quote.e164} · ${quote.destination}`;

  if (isEmpty) return <OwnNumberLink />;
  if (input.kind === 'emergency') return <Lines main={t('errors.emergency-number')} color="red" />;
  if (input.kind === 'invalid')
    return <Lines main={t('dialer.incomplete')} color="supportingText" />;

  if (loading)
    return <Lines main={t('dialer.checking')} rest={[input.e164]} color="supportingText" />;
  if (error)
    return <Lines main={t(`errors.${errorCodeOf(error)}`)} rest={[input.e164]} color="red" />;

  if (fresh) {
    const count = affordableMinutes(balance ?? fresh.balanceCents, fresh.centsPerMinute);
    const reach = count > 0 ? t('dialer.minutes', { count }) : t('dialer.noCredit');

    return (
      <Lines
        main={`${rateOf(fresh)} · ${reach}`}
        rest={[destinationOf(fresh), callerIdText(fresh.callerId)]}
      />
    );
  }

  if (!lastSeen)
    return <Lines main={t('dialer.noPrice')} rest={[input.e164]} color="supportingText" />;

  return (
    <Lines
      main={rateOf(lastSeen)}
      rest={[
        destinationOf(lastSeen),
        t('dialer.lastSeen', { date: formats.day(lastSeen.quotedAt) }),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: target.row, justifyContent: 'center' },
});

import type { LedgerEntry } from '@farline/common/api/documents';
import { useTranslation } from 'react-i18next';

import {
  Balance,
  EmptyState,
  PagedListView,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
  TopUpOptions,
} from '@/components';
import { useAccount } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';

function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isCredit = entry.amountCents > 0;

  return (
    <Row
      title={t(`credit.kind.${entry.kind}`)}
      details={[formats.moment(entry.createdAt)]}
      trailing={
        <Text variant="strong" color={isCredit ? 'green' : 'text'}>
          {`${isCredit ? '+' : '−'}${formats.dollars(Math.abs(entry.amountCents))}`}
        </Text>
      }
    />
  );
}

export function TopUpScreen() {
  const { t } = useTranslation();
  const { lists } = useAccount();

  const header = (
    <>
      <Stack>
        <Balance />
        <TopUpOptions />

        <Text variant="small" color="supportingText" centered>
          {t('credit.terms')}
        </Text>
      </Stack>

      <SectionTitle title={t('credit.history')} />
    </>
  );

  return (
    <Screen title={t('credit.topUp')}>
      <PagedListView
        list={lists.ledger}
        header={header}
        renderItem={(entry) => <LedgerRow entry={entry} />}
        empty={<EmptyState icon="wallet" title={t('credit.empty')} hint={t('credit.emptyHint')} />}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LoadingState, Notice, Screen, Scroller, Stack } from '@/components';
import { useAccount, useOnline } from '@/hooks/useApp';

import { RentedNumber } from './RentedNumber';
import { RentNumber } from './RentNumber';

export function NumberScreen() {
  const { t } = useTranslation();
  const rental = useStore(useAccount().overview, (overview) => overview.rental);
  const isLoading = useOnline() && rental === null;

  return (
    <Screen title={t('number.title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <Scroller>
          <Stack>
            <Notice tone="warning" text={t('number.emergency')} />
            {rental?.number ? <RentedNumber number={rental.number} /> : <RentNumber />}
          </Stack>
        </Scroller>
      )}
    </Screen>
  );
}

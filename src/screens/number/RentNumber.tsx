import { errorCodeOf } from '@farline/common/api/errors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ErrorNotice, Field, LoadingState, Notice, Text } from '@/components';
import { useOnline, useServices } from '@/hooks/useApp';
import { useProducts } from '@/hooks/useProducts';

import { NumberOffer } from './NumberOffer';
import { RestoreButton } from './RestoreButton';

export function RentNumber() {
  const { t } = useTranslation();
  const { backend } = useServices();
  const online = useOnline();
  const products = useProducts();
  const [typed, setTyped] = useState('');

  const search = useMutation({
    mutationFn: (areaCode: string) => backend.call('searchNumbers', { areaCode }),
  });

  function find(): void {
    Keyboard.dismiss();
    search.mutate(typed);
  }

  if (products.isPending) return <LoadingState />;

  if (products.isError) {
    return (
      <ErrorNotice error={products.error}>
        <Button label={t('common.retry')} look="outline" onPress={products.refetch} />
      </ErrorNotice>
    );
  }

  return (
    <>
      <Text>{t('number.pitch')}</Text>

      <Field
        label={t('number.areaCode')}
        hint={t('number.areaCodeHint')}
        error={search.error ? t(`errors.${errorCodeOf(search.error)}`) : undefined}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={find}
      />

      <Button
        label={t('number.find')}
        icon="search"
        look={search.data ? 'outline' : 'filled'}
        busy={search.isPending}
        disabled={!online}
        onPress={find}
      />

      {search.data?.numbers.length === 0 && <Notice tone="warning" text={t('number.noneLeft')} />}
      {search.data && search.data.numbers.length > 0 && (
        <NumberOffer {...search.data} products={products.data} />
      )}

      <RestoreButton onRestored={search.data && find} />
    </>
  );
}

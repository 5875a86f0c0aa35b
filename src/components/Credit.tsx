import { isTopUp, TOP_UP_CENTS, type TopUpProductId } from '@farline/common/api/products';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useApp, useOnline } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import { useProducts } from '@/hooks/useProducts';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { LoadingState } from './States';
import { Text } from './Text';

export function Balance() {
  const { t } = useTranslation();
  const formats = useFormats();
  const cents = useStore(useAccount().overview, ({ balanceCents }) => balanceCents);

  return (
    <View accessible>
      <Text variant="label" color="supportingText" centered>
        {t('credit.balance')}
      </Text>

      <Text variant="display" centered>
        {cents === null ? t('common.loading') : formats.dollars(cents)}
      </Text>
    </View>
  );
}

function useTopUp(onAdded?: () => void) {
  const { services, toast, t } = useApp();
  const formats = useFormats();

  // A receipt that the server has not taken yet. A retry sends it again instead of paying twice.
  const paid = useRef(new Map<TopUpProductId, string>());

  return useMutation({
    async mutationFn(productId: TopUpProductId) {
      const receipt =
        paid.current.get(productId) ?? (await services.billing.purchase(productId))?.receipt;
      if (!receipt) return;

      paid.current.set(productId, receipt);
      await services.backend.call('topUp', { receipt });
      paid.current.delete(productId);

      toast(t('credit.added', { amount: formats.dollars(TOP_UP_CENTS[productId]) }));
      onAdded?.();
    },
  });
}

export function TopUpOptions({ onAdded }: { onAdded?: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const online = useOnline();
  const products = useProducts();
  const topUp = useTopUp(onAdded);

  if (products.isPending) return <LoadingState />;

  function renderOption(id: TopUpProductId, price: string) {
    const amount = formats.dollars(TOP_UP_CENTS[id]);

    return (
      <Button
        key={id}
        label={
          price === amount ? t('credit.add', { amount }) : t('credit.addFor', { amount, price })
        }
        busy={topUp.isPending && topUp.variables === id}
        disabled={!online || topUp.isPending}
        onPress={() => topUp.mutate(id)}
      />
    );
  }

  return (
    <>
      <ErrorNotice error={products.error ?? topUp.error}>
        <Button
          label={t('common.retry')}
          look="outline"
          onPress={() => (topUp.isError ? topUp.mutate(topUp.variables) : products.refetch())}
        />
      </ErrorNotice>

      {products.data?.map(({ id, price }) => isTopUp(id) && renderOption(id, price))}
    </>
  );
}

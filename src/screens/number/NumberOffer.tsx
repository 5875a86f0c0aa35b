import type { ReplyOf } from '@farline/common/api';
import { errorCodeOf } from '@farline/common/api/errors';
import { isTopUp, PLANS, type PlanProductId } from '@farline/common/api/products';
import { formatPhoneNumber } from '@farline/common/dialing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Choice, ErrorNotice, Notice, Text } from '@/components';
import { useOnline, useServices } from '@/hooks/useApp';
import type { Product } from '@/services/billing/billing';

type NumberOfferProps = ReplyOf<'searchNumbers'> & { products: Product[] };

export function NumberOffer({ numbers, paidPlan, products }: NumberOfferProps) {
  const { t } = useTranslation();
  const { backend, billing } = useServices();
  const online = useOnline();

  const [offered, setOffered] = useState(numbers);
  const [chosen, setChosen] = useState<string | null>(null);
  const [plan, setPlan] = useState<PlanProductId>('number_monthly');
  const [hasPaid, setHasPaid] = useState(paidPlan !== null);

  /** The store is asked first, so that a plan which never reached the server is not bought twice. */
  async function payOnce(): Promise<string | undefined> {
    const owned = (await billing.restore()).find(({ productId }) => !isTopUp(productId));

    return (owned ?? (await billing.purchase(plan)))?.receipt;
  }

  const rent = useMutation({
    async mutationFn(e164: string) {
      const receipt = paidPlan ? null : await payOnce();
      if (receipt === undefined) return;

      await backend.call('buyNumber', { e164, receipt });
    },

    onError(error, e164) {
      if (errorCodeOf(error) !== 'number-taken') return;

      setHasPaid(true);
      setChosen(null);
      setOffered(offered.filter((number) => number !== e164));
    },
  });

  return (
    <>
      <Text role="heading" variant="label">
        {t('number.chooseNumber')}
      </Text>

      {offered.map((number) => (
        <Choice
          key={number}
          label={formatPhoneNumber(number)}
          chosen={number === chosen}
          onChoose={() => setChosen(number)}
        />
      ))}

      {hasPaid ? (
        <Notice tone="success" text={t('number.alreadyPaid')} />
      ) : (
        <>
          <Text role="heading" variant="label">
            {t('number.choosePlan')}
          </Text>

          {products.map(
            ({ id, price }) =>
              !isTopUp(id) && (
                <Choice
                  key={id}
                  label={t(`number.plan.${PLANS[id]}`, { price })}
                  chosen={id === plan}
                  onChoose={() => setPlan(id)}
                />
              )
          )}
        </>
      )}

      <Notice text={t('number.beforePaying')} />
      <ErrorNotice error={rent.error} />

      <Button
        label={t('number.rent')}
        busy={rent.isPending}
        disabled={!online || chosen === null}
        onPress={() => chosen && rent.mutate(chosen)}
      />
    </>
  );
}

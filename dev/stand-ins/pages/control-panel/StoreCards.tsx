/** @jsxImportSource preact */
import { PURCHASE_OUTCOMES, type PurchaseOutcome } from '../../../store/outcomes';
import { ActionForm } from '../ActionForm';
import { Card } from '../Page';
import { askStore } from '../server';
import { usePolled } from '../usePolled';

const OUTCOME_WORDS: Record<PurchaseOutcome, string> = {
  succeed: 'Purchases succeed',
  fail: 'Purchases fail',
  cancel: 'The buyer cancels',
};

const describeStore = () => askStore('describe', {});
const listSubscriptions = () => askStore('listSubscriptions', {});

export function StoreCard() {
  const { value: store } = usePolled(describeStore);

  return (
    <Card title="Store" icon="wallet">
      <p>No money changes hands.</p>
      <div role="radiogroup" aria-label="What a purchase does">
        {PURCHASE_OUTCOMES.map((outcome) => (
          <label key={outcome} class="choice">
            <input
              type="radio"
              name="outcome"
              checked={outcome === store?.defaultOutcome}
              onChange={() => void askStore('setDefaultOutcome', { outcome })}
            />
            {OUTCOME_WORDS[outcome]}
          </label>
        ))}
      </div>
      {store?.isDown && <p role="alert">The store is down, for the app and for the functions.</p>}
      <ActionForm
        button={store?.isDown ? 'End the outage' : 'Start an outage'}
        action={() => askStore('setOutage', { isDown: !store?.isDown })}
      />
    </Card>
  );
}

export function SubscriptionsCard() {
  const { value: subscriptions } = usePolled(listSubscriptions);

  return (
    <Card title="Subscriptions" icon="clock">
      {subscriptions?.length === 0 && <p>None yet. Rent a number in the app to start one.</p>}

      {subscriptions?.map(({ purchaseId, storeAccount, productId, lapsedAt, paidUntil }) => (
        <div key={purchaseId} class="row">
          <p>
            <strong>{storeAccount}</strong>
            {productId}, {lapsedAt === null ? 'renews' : 'ends'} on{' '}
            {new Date(paidUntil).toLocaleDateString('en', { dateStyle: 'medium' })}
          </p>
          {lapsedAt === null && (
            <ActionForm
              button="Let it lapse"
              colour="red"
              action={() => askStore('lapse', { storeAccount })}
            />
          )}
        </div>
      ))}
    </Card>
  );
}

/** @jsxImportSource preact */
import { render } from 'preact';

import { Page } from '../Page';
import { PushCard, ScriptedCallCard } from './ScriptCards';
import { StoreCard, SubscriptionsCard } from './StoreCards';

render(
  <Page title="Farline stand-ins" link={<a href="/phone">Outside phone</a>}>
    <div class="column">
      <StoreCard />
      <SubscriptionsCard />
    </div>
    <div class="column">
      <ScriptedCallCard />
      <PushCard />
    </div>
  </Page>,
  document.body
);

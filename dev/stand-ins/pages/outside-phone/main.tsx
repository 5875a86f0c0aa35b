/** @jsxImportSource preact */
import { render } from 'preact';

import { Page } from '../Page';
import { CallCard } from './CallCard';
import { TextCard } from './TextCard';

render(
  <Page title="Outside phone" link={<a href="/">Store and scripted calls</a>}>
    <CallCard />
    <TextCard />
  </Page>,
  document.body
);

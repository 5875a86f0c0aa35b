import { BRAND } from '@farline/common/brand';
import type { ComponentChildren } from 'preact';

import { Icon } from './Icon';

/** The page around everything that is not a call. */
export function Frame({ children }: { children: ComponentChildren }) {
  return (
    <>
      <header class="brand">
        <Icon name="logo" />
        {BRAND}
      </header>
      <main class="sheet">{children}</main>
    </>
  );
}

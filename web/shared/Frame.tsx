import { BRAND } from '@farline/common/brand';
import type { IconName } from '@farline/common/theme';
import type { ComponentChildren } from 'preact';

import { Icon } from './Icon';

/** The page around everything that is not a call. */
export function Frame({ emblem, children }: { emblem?: IconName; children: ComponentChildren }) {
  return (
    <>
      <header class="brand">
        <Icon name="logo" />
        {BRAND}
      </header>
      <main class="sheet">
        {emblem && (
          <span class="emblem">
            <Icon name={emblem} />
          </span>
        )}
        {children}
      </main>
    </>
  );
}

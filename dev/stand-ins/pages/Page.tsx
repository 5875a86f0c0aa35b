/** @jsxImportSource preact */
import { ICON_STROKE, iconPaths, type IconName } from '@farline/common/theme';
import type { ComponentChildren } from 'preact';

import { listCalls } from './server';
import { usePolled } from './usePolled';

interface Titled {
  title: string;
  children: ComponentChildren;
}

function Icon({ name }: { name: IconName }) {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={iconPaths[name]} stroke-width={ICON_STROKE} />
    </svg>
  );
}

export function Card({ title, icon, children }: Titled & { icon: IconName }) {
  return (
    <section class="card" aria-label={title}>
      <h2>
        <Icon name={icon} /> {title}
      </h2>
      {children}
    </section>
  );
}

export function Page({ title, link, children }: Titled & { link: ComponentChildren }) {
  const { isFailing } = usePolled(listCalls);

  return (
    <>
      <header>
        <h1>{title}</h1>
        {link}
      </header>
      <main>
        {isFailing && (
          <p class="banner" role="alert">
            The stand-ins are not answering. Start them with <code>npm run dev</code>.
          </p>
        )}
        {children}
      </main>
    </>
  );
}

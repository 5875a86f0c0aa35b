import type { ComponentChildren } from 'preact';

import { Icon } from '../shared/Icon';

interface PanelProps {
  title: string;
  close: string;
  onClose: () => void;
  children: ComponentChildren;
}

export function Panel({ title, close, onClose, children }: PanelProps) {
  return (
    <section
      class="panel"
      aria-label={title}
      onKeyDown={({ key }) => key === 'Escape' && onClose()}
    >
      <header>
        <h2>{title}</h2>

        <button class="disc" aria-label={close} onClick={onClose}>
          <Icon name="close" />
        </button>
      </header>

      {children}
    </section>
  );
}

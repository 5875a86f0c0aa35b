import type { IconName } from '@farline/common/theme';
import type { ComponentChildren } from 'preact';

import { Icon } from './Icon';

interface ControlProps {
  icon: IconName;
  label: string;
  look?: 'on' | 'answer' | 'hang-up' | false;
  /** For a control whose label stays the same when it is on. */
  pressed?: boolean;
  onClick: () => unknown;
  children?: ComponentChildren;
}

export function Control({ icon, label, look, pressed, onClick, children }: ControlProps) {
  return (
    <button class={`control ${look || ''}`} aria-pressed={pressed} onClick={() => void onClick()}>
      <span class="disc">
        <Icon name={icon} />
      </span>
      {label}
      {children}
    </button>
  );
}

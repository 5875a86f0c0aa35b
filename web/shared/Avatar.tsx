import { initialsOf } from '@farline/common/names';
import { avatarFillFor } from '@farline/common/theme';

import { Icon } from './Icon';

export function Avatar({ name }: { name: string }) {
  return (
    <span class="avatar" style={{ background: avatarFillFor(name) }} aria-hidden="true">
      {initialsOf(name) || <Icon name="person" />}
    </span>
  );
}

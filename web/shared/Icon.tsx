import { ICON_STROKE, iconPaths, type IconName } from '@farline/common/theme';

export function Icon({ name }: { name: IconName }) {
  return (
    <svg class="icon" viewBox="0 0 24 24" stroke-width={ICON_STROKE} aria-hidden="true">
      <path d={iconPaths[name]} />
    </svg>
  );
}

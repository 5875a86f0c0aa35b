import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components';

export function GuestRingToggle(toggle: { on: boolean; onChange: (on: boolean) => void }) {
  const { t } = useTranslation();

  return (
    <ToggleRow
      icon="bell"
      label={t('rooms.guestsMayRing')}
      hint={t('rooms.guestsMayRingHint')}
      {...toggle}
    />
  );
}

import type { RoomCall } from '@farline/common/calls/room/roomCall';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Inline, Notice } from '@/components';
import { useServices } from '@/hooks/useApp';

export function MissingDeviceNotice({ call }: { call: RoomCall }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { missing } = useStore(call.media.store);

  if (!missing) return null;

  return (
    <Notice tone="warning" text={t(`inCall.missing.${missing}`)}>
      <Inline>
        <Button
          grow
          label={t('inCall.openSettings')}
          look="outline"
          onPress={permissions.openSettings}
        />
        <Button label={t('inCall.notNow')} look="plain" onPress={call.media.acceptMissing} />
      </Inline>
    </Notice>
  );
}

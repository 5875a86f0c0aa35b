import { isLive } from '@farline/common/calls/callStatus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, CallBill, CallEnded, Notice } from '@/components';
import { useServices } from '@/hooks/useApp';
import type { ActivePhoneCall } from '@/stores/calls/callState';

export function PhoneCallEnded({ active }: { active: ActivePhoneCall }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { record, error, talkingSince } = useStore(active.call.store);

  const failure = talkingSince ? 'connection-lost' : 'failed';
  const reason = error ? failure : (record?.endReason ?? 'hung-up');

  return (
    <CallEnded outcome={t(`outcome.${reason}`)} hint={active.title}>
      {error && <Notice tone="error" text={t(`errors.${error}`)} />}
      {record && !isLive(record) && <CallBill call={record} />}

      {error === 'microphone-needed' && (
        <Button label={t('inCall.openSettings')} onPress={permissions.openSettings} />
      )}
    </CallEnded>
  );
}

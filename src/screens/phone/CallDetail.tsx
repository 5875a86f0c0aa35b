import type { CallRecord } from '@farline/common/api/documents';
import { isLive, isPhoneCall } from '@farline/common/calls/callStatus';
import { formatPhoneNumber } from '@farline/common/dialing';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  BlockButton,
  Button,
  CallBill,
  CallerActions,
  GoneDetail,
  Hero,
  Screen,
  Scroller,
  Stack,
  type DetailProps,
} from '@/components';
import { useAccount, useOnline } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';
import { useFormats } from '@/hooks/useFormats';
import { useListItem } from '@/hooks/useListItem';
import { useNames } from '@/hooks/useNames';

import { summarize } from './callSummary';

function FreeCallActions({ call }: { call: CallRecord }) {
  const { t } = useTranslation();
  const { callBack } = useCalling();
  const online = useOnline();

  const blockedName = call.type === 'app' ? call.peer : (call.peerName ?? '');

  if (!call.peer) return null;

  return (
    <>
      <Button
        label={t(call.type === 'room' ? 'room.rejoin' : 'recents.callBack')}
        icon={call.kind === 'video' ? 'camera' : 'phone'}
        tone="green"
        disabled={!online}
        onPress={() => callBack(call)}
      />

      {call.peerUserId !== null && (
        <BlockButton who={{ blockedUserId: call.peerUserId, blockedName }} />
      )}
    </>
  );
}

export function CallDetail({ id }: DetailProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useNames();
  const call = useListItem(useAccount().lists.recents, id);

  if (!call) return <GoneDetail />;

  const name = names.ofPeer(call);
  const address = call.type === 'room' ? '' : formatPhoneNumber(call.peer);

  const facts = [
    address !== name && address,
    call.peerEmailVerified === false && t('incoming.unverified'),
    summarize(call, t),
    formats.moment(call.startedAt),
  ];

  return (
    <Screen title={t('recents.details')}>
      <Scroller>
        <Stack>
          <Hero
            emblem={<Avatar name={name} size={96} />}
            title={name}
            hint={facts.filter(Boolean).join('\n')}
          />

          {!isLive(call) && <CallBill call={call} />}
          {isPhoneCall(call) ? (
            <CallerActions number={call.peer} />
          ) : (
            <FreeCallActions call={call} />
          )}
        </Stack>
      </Scroller>
    </Screen>
  );
}

import type { CallRecord } from '@farline/common/api/documents';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Icon,
  IconButton,
  ListDetail,
  PagedListView,
  Row,
  type Selection,
} from '@/components';
import { useAccount } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';
import { useFormats } from '@/hooks/useFormats';
import { useNames } from '@/hooks/useNames';
import { usePalette } from '@/hooks/usePalette';

import { CallDetail } from './CallDetail';
import { summarize } from './callSummary';
import { PhoneFrame } from './PhoneFrame';

const DIRECTION_ICONS = { in: 'incoming', out: 'outgoing' } as const;

function CallRow({ call, selectedId, open }: Selection & { call: CallRecord }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const formats = useFormats();
  const { callBack } = useCalling();

  const name = useNames().ofPeer(call);
  const cost = call.costCents > 0 ? formats.dollars(call.costCents) : t('bill.noCharge');
  const isMissed = call.status === 'missed';

  return (
    <Row
      title={name}
      titleColor={isMissed ? 'red' : 'text'}
      details={[summarize(call, t), `${formats.moment(call.startedAt)} · ${cost}`]}
      leading={
        <Icon
          name={call.status === 'blocked' ? 'block' : DIRECTION_ICONS[call.direction]}
          color={isMissed ? palette.red : palette.accent}
          size={24}
        />
      }
      selected={call.id === selectedId}
      accessibilityHint={call.peer ? t('recents.callBack') : undefined}
      onPress={() => (call.peer ? callBack(call) : open(call.id))}
      actions={
        <IconButton
          icon="info"
          label={t('recents.detailsOf', { name })}
          look="plain"
          onPress={() => open(call.id)}
        />
      }
    />
  );
}

export function Recents() {
  const { t } = useTranslation();
  const { lists } = useAccount();

  return (
    <ListDetail route="CallDetail" Detail={CallDetail} icon="clock" prompt={t('recents.pick')}>
      {(selection) => (
        <PhoneFrame>
          <PagedListView
            list={lists.recents}
            renderItem={(call) => <CallRow call={call} {...selection} />}
            empty={
              <EmptyState icon="clock" title={t('recents.empty')} hint={t('recents.emptyHint')} />
            }
          />
        </PhoneFrame>
      )}
    </ListDetail>
  );
}

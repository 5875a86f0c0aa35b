import type { Voicemail } from '@farline/common/api/documents';
import { formatDuration } from '@farline/common/duration';
import { useTranslation } from 'react-i18next';

import {
  IconDisc,
  ListDetail,
  NewMark,
  NumberInboxEmpty,
  PagedListView,
  Row,
  type Selection,
} from '@/components';
import { useAccount } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import { useNames } from '@/hooks/useNames';

import { PhoneFrame } from './PhoneFrame';
import { VoicemailDetail } from './VoicemailDetail';

function VoicemailRow({ voicemail, selectedId, open }: Selection & { voicemail: Voicemail }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useNames();

  return (
    <Row
      title={names.ofNumber(voicemail.fromE164)}
      details={[
        `${formats.moment(voicemail.receivedAt)} · ${formatDuration(voicemail.durationSec)}`,
      ]}
      leading={<IconDisc icon="voicemail" />}
      trailing={!voicemail.listened && <NewMark label={t('voicemail.unheard')} />}
      selected={voicemail.id === selectedId}
      onPress={() => open(voicemail.id)}
    />
  );
}

export function Voicemails() {
  const { t } = useTranslation();
  const { lists } = useAccount();

  return (
    <ListDetail
      route="VoicemailDetail"
      Detail={VoicemailDetail}
      icon="voicemail"
      prompt={t('voicemail.pick')}
    >
      {(selection) => (
        <PhoneFrame>
          <PagedListView
            list={lists.voicemails}
            renderItem={(voicemail) => <VoicemailRow voicemail={voicemail} {...selection} />}
            empty={
              <NumberInboxEmpty
                icon="voicemail"
                title={t('voicemail.empty')}
                hint={t('voicemail.emptyHint')}
              />
            }
          />
        </PhoneFrame>
      )}
    </ListDetail>
  );
}

import { useTranslation } from 'react-i18next';

import {
  Avatar,
  CallerActions,
  ConfirmButton,
  GoneDetail,
  Hero,
  Screen,
  Scroller,
  Stack,
  type DetailProps,
} from '@/components';
import { useAccount, useServices } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import { useListItem } from '@/hooks/useListItem';
import { useNames } from '@/hooks/useNames';

import { VoicemailPlayback } from './VoicemailPlayback';

export function VoicemailDetail({ id, onClose }: DetailProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { voicemails } = useAccount().lists;
  const formats = useFormats();
  const names = useNames();
  const voicemail = useListItem(voicemails, id);

  async function deleteVoicemail(): Promise<void> {
    await backend.call('deleteVoicemail', { voicemailId: id });
    onClose();
    voicemails.patch(id, null);
  }

  if (!voicemail) return <GoneDetail />;

  const name = names.ofNumber(voicemail.fromE164);

  return (
    <Screen title={t('phone.voicemail')}>
      <Scroller>
        <Stack>
          <Hero
            emblem={<Avatar name={name} size={96} />}
            title={name}
            hint={formats.moment(voicemail.receivedAt)}
          />

          <VoicemailPlayback voicemail={voicemail} title={name} />
          <CallerActions number={voicemail.fromE164} />

          <ConfirmButton
            label={t('voicemail.delete')}
            icon="trash"
            question={t('voicemail.deleteQuestion')}
            consequence={t('common.cannotUndo')}
            confirmLabel={t('common.delete')}
            onConfirm={deleteVoicemail}
          />
        </Stack>
      </Scroller>
    </Screen>
  );
}

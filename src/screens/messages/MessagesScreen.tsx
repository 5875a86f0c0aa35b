import type { TextThread } from '@farline/common/api/documents';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListDetail,
  NewMark,
  Notice,
  NumberInboxEmpty,
  PagedListView,
  Row,
  Screen,
  type Selection,
} from '@/components';
import { useAccount } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import { useNames } from '@/hooks/useNames';

import { ThreadDetail } from './ThreadDetail';

function ThreadRow({ thread, selectedId, open }: Selection & { thread: TextThread }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const name = useNames().ofNumber(thread.fromE164);

  return (
    <Row
      title={name}
      details={[thread.lastBody, formats.moment(thread.receivedAt)]}
      leading={<Avatar name={name} size={52} />}
      trailing={
        thread.unreadCount > 0 && (
          <NewMark label={t('messages.unread', { count: thread.unreadCount })} />
        )
      }
      selected={thread.id === selectedId}
      onPress={() => open(thread.id)}
    />
  );
}

export function MessagesScreen() {
  const { t } = useTranslation();
  const { lists } = useAccount();

  return (
    <ListDetail route="Thread" Detail={ThreadDetail} icon="chat" prompt={t('messages.pick')}>
      {(selection) => (
        <Screen title={t('tabs.Messages')} tabIcon="chat">
          <PagedListView
            list={lists.textThreads}
            renderItem={(thread) => <ThreadRow thread={thread} {...selection} />}
            empty={
              <NumberInboxEmpty
                icon="chat"
                title={t('messages.empty')}
                hint={t('messages.emptyHint')}
              />
            }
          />

          <Notice band text={t('messages.readOnly')} />
        </Screen>
      )}
    </ListDetail>
  );
}

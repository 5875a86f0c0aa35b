import type { InboundText } from '@farline/common/api/documents';
import { ignore } from '@farline/common/ignore';
import { spacing } from '@farline/common/theme';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CallerActions,
  Card,
  EmptyState,
  GoneDetail,
  Notice,
  PagedListView,
  Screen,
  Text,
  type DetailProps,
} from '@/components';
import { useAccount, useApp, useServices } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useListItem } from '@/hooks/useListItem';
import { useNames } from '@/hooks/useNames';
import { createPagedList } from '@/stores/sync/pagedList';

// iOS can select only a whole text, so a code that stands alone in it gets a button.
const CODE = /(?:^|[\s:])(?:[A-Z]-)?(\d{4,8})(?=[.!]?(?:\s|$))/;

function TextBubble({ text }: { text: InboundText }) {
  const { services, toast, t } = useApp();
  const formats = useFormats();
  const code = CODE.exec(text.body)?.[1];

  function copy(digits: string): void {
    services.clipboard.setString(digits);
    toast(t('messages.copied'));
  }

  return (
    <View style={styles.block}>
      <Card>
        <Text selectable>{text.body}</Text>

        <Text variant="small" color="supportingText">
          {formats.moment(text.receivedAt)}
        </Text>

        {code !== undefined && (
          <Button
            label={t('messages.copy', { code })}
            icon="copy"
            look="outline"
            onPress={() => copy(code)}
          />
        )}
      </Card>
    </View>
  );
}

export function ThreadDetail({ id }: DetailProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { lists, records } = useAccount();
  const names = useNames();
  const isBesideList = useIsTablet();
  const thread = useListItem(lists.textThreads, id);
  const [texts] = useState(() => createPagedList(records.textsIn(id)));

  const showsUnread = useIsFocused() && thread !== undefined && thread.unreadCount > 0;

  useEffect(() => texts.stop, [texts]);

  useEffect(() => {
    if (!showsUnread) return;

    // If this fails, the texts only stay marked as new.
    backend
      .call('markTextsRead', { threadId: id })
      .then(() => lists.textThreads.patch(id, { unreadCount: 0 }), ignore);
  }, [showsUnread, id, backend, lists]);

  if (!thread) return <GoneDetail />;

  return (
    <Screen title={names.ofNumber(thread.fromE164)}>
      <PagedListView
        list={texts}
        header={
          <View style={styles.block}>
            <CallerActions number={thread.fromE164} blockable={false} />
          </View>
        }
        renderItem={(text) => <TextBubble text={text} />}
        empty={<EmptyState icon="chat" title={t('messages.empty')} />}
      />

      {!isBesideList && <Notice band text={t('messages.readOnly')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

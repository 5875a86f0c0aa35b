import type { ChatLine } from '@farline/common/calls/room/roomState';
import { callColors, radius, spacing, typography } from '@farline/common/theme';
import { Chat, darkTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ChatComposer } from './ChatComposer';
import type { ChatProps } from './views';

// A function, because reading `darkTheme` as this file loads would load the library at start-up.
const callTheme = (): Theme => ({
  ...darkTheme,
  borders: { ...darkTheme.borders, messageBorderRadius: radius.lg },
  colors: {
    ...darkTheme.colors,
    background: callColors.page,
    primary: callColors.control,
    secondary: callColors.tile,
  },
  fonts: { ...darkTheme.fonts, dateDividerTextStyle: styles.time },
});

const toMessage = (line: ChatLine): MessageType.Text => ({
  type: 'text',
  id: line.id,
  author: { id: line.authorId, firstName: line.authorName },
  text: line.text,
  createdAt: line.sentAt,
});

const timeOfDay = (time: number) =>
  new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

/** The library's own text view parses what people type, and can fetch previews of their links. */
function renderPlainText(message: MessageType.Text, _width: number, showName: boolean) {
  return (
    <View style={styles.bubble}>
      {showName && <Text style={styles.author}>{message.author.firstName}</Text>}
      <Text style={styles.text} selectable>
        {message.text}
      </Text>
    </View>
  );
}

export function PhoneChat({ lines, ownId, texts, onSend }: ChatProps) {
  const theme = useMemo(() => callTheme(), []);
  const user = useMemo(() => ({ id: ownId }), [ownId]);
  const newestFirst = useMemo(() => lines.map(toMessage).reverse(), [lines]);

  return (
    <Chat
      theme={theme}
      user={user}
      messages={newestFirst}
      showUserNames
      usePreviewData={false}
      renderTextMessage={renderPlainText}
      customDateHeaderText={timeOfDay}
      customBottomComponent={() => <ChatComposer texts={texts} onSend={onSend} />}
      onSendPress={({ text }) => onSend(text)}
      flatListProps={{
        style: styles.list,
        // The library's `emptyState` comes out mirrored on Android.
        ListEmptyComponent: <Text style={styles.empty}>{texts.empty}</Text>,
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  author: { ...typography.label, color: callColors.supportingText },
  text: { ...typography.body, color: callColors.text },
  time: { ...typography.small, color: callColors.supportingText },
  empty: {
    ...typography.body,
    padding: spacing.lg,
    textAlign: 'center',
    color: callColors.supportingText,
  },
});

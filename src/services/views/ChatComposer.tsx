import { MAX_CHAT_LENGTH } from '@farline/common/api/limits';
import { characterCount } from '@farline/common/names';
import { callColors, radius, spacing, target, typography } from '@farline/common/theme';
import { useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { ChatProps } from './views';

const isTooLong = (draft: string) => characterCount(draft.trim()) > MAX_CHAT_LENGTH;

/** Replaces the chat library's input, which has a small button and no place for an error. */
export function ChatComposer({ texts, onSend }: Pick<ChatProps, 'texts' | 'onSend'>) {
  const [draft, setDraft] = useState('');
  const tooLong = isTooLong(draft);
  const canSend = draft.trim() !== '' && !tooLong;

  function edit(text: string) {
    if (isTooLong(text) && !tooLong) AccessibilityInfo.announceForAccessibility(texts.tooLong);
    setDraft(text);
  }

  function send() {
    onSend(draft.trim());
    setDraft('');
  }

  return (
    <View style={styles.composer}>
      {tooLong && <Text style={styles.error}>{texts.tooLong}</Text>}

      <View style={styles.row}>
        <TextInput
          style={styles.input}
          accessibilityLabel={texts.placeholder}
          placeholder={texts.placeholder}
          placeholderTextColor={callColors.supportingText}
          keyboardAppearance="dark"
          multiline
          value={draft}
          onChangeText={edit}
        />
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={texts.send}
          disabled={!canSend}
          onPress={send}
          style={({ pressed }) => [styles.send, (pressed || !canSend) && styles.dimmed]}
        >
          <Text style={styles.sendText}>{texts.send}</Text>
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  error: { ...typography.body, color: callColors.warning },
  input: {
    flex: 1,
    minHeight: target.minimum,
    maxHeight: target.minimum * 2,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: callColors.supportingText,
    backgroundColor: callColors.tile,
    color: callColors.text,
    fontSize: typography.body.fontSize,
  },
  send: {
    minWidth: target.minimum,
    minHeight: target.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: callColors.controlOn,
  },
  sendText: { ...typography.strong, color: callColors.onControlOn },
  dimmed: { opacity: 0.7 },
});

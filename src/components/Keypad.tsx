import { KEYPAD_ROWS, SYMBOL_KEYS } from '@farline/common/keypad';
import { radius, spacing } from '@farline/common/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '@/hooks/useFeedback';
import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LETTERS = ['+', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

/** What holding a key types: a plus, a pause or a wait. */
const HELD: Record<string, string> = { '0': '+', '*': ',', '#': ';' };

interface KeypadProps {
  onKey: (key: string) => unknown;
  onHold?: (symbol: string) => void;
}

export const Keypad = memo(function Keypad({ onKey, onHold }: KeypadProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const feedback = useFeedback();

  function renderKey(key: string) {
    const symbol = SYMBOL_KEYS[key];
    const held = HELD[key];

    return (
      <Touchable
        key={key}
        aria-label={symbol ? t(`call.${symbol.name}`) : key}
        accessibilityHint={onHold && held && t('dialer.holdFor', { symbol: held })}
        style={[styles.key, { backgroundColor: palette.panel }]}
        onLongPress={onHold && held ? () => onHold(held) : undefined}
        onPress={() => {
          feedback.dialTone(key);
          onKey(key);
        }}
      >
        {symbol ? (
          <Icon name={symbol.icon} color={palette.text} size={24} />
        ) : (
          <>
            <Text variant="headline">{key}</Text>

            <Text variant="small" color="supportingText" style={styles.letters}>
              {LETTERS[Number(key)] || ' '}
            </Text>
          </>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {KEYPAD_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    width: '100%',
    maxWidth: 440,
  },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  key: { flex: 1, alignItems: 'center', borderRadius: radius.md },
  letters: { marginTop: -spacing.xs },
});

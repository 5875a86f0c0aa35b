import { parseDialInput } from '@farline/common/dialing';
import { spacing } from '@farline/common/theme';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, Keypad } from '@/components';
import { useAccount, useServices } from '@/hooks/useApp';

import { DialButton } from './DialButton';
import { NumberInput } from './NumberInput';
import { PhoneFrame } from './PhoneFrame';
import { PriceLine } from './PriceLine';
import { useQuote } from './useQuote';

function DialPad() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { phoneTab, dialer } = useAccount();
  const typed = useStore(phoneTab, (tab) => tab.typed);
  const region = useStore(dialer, (memory) => memory.region);

  const input = useMemo(() => parseDialInput(typed, region), [typed, region]);
  const pricing = useQuote(input.kind === 'number' ? input.e164 : null);

  const setTyped = (text: string) => phoneTab.setState({ typed: text });
  const append = useCallback(
    (key: string) => phoneTab.setState((tab) => ({ typed: tab.typed + key })),
    [phoneTab]
  );

  return (
    <View style={styles.dialer}>
      <ScrollView
        contentContainerStyle={styles.scroller}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <NumberInput typed={typed} region={region} onChange={setTyped} />
        <PriceLine isEmpty={typed === ''} input={input} pricing={pricing} />
        <Keypad onKey={append} onHold={append} />
      </ScrollView>

      <View style={styles.actions}>
        <IconButton
          icon="paste"
          label={t('common.paste')}
          onPress={() => clipboard.getString().then(setTyped)}
        />
        <DialButton
          pricing={pricing}
          postDial={(input.kind === 'number' && input.postDial) || ''}
        />

        <IconButton
          icon="backspace"
          label={t('dialer.erase')}
          disabled={typed === ''}
          onPress={() => setTyped(Array.from(typed).slice(0, -1).join(''))}
          onLongPress={() => setTyped('')}
        />
      </View>
    </View>
  );
}

export function Dialer() {
  return (
    <PhoneFrame>
      <DialPad />
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  dialer: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 456,
    maxHeight: 720,
    marginVertical: 'auto',
  },
  scroller: { flexGrow: 1, paddingHorizontal: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
});

import { runningCostCents } from '@farline/common/calls/phone/runningCost';
import { spacing } from '@farline/common/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Avatar,
  Balance,
  Button,
  CallControl,
  CallControls,
  CallTimer,
  Keypad,
  MuteControl,
  Notice,
  Scroller,
  Sheet,
  SpeakerControl,
  Text,
  TopUpOptions,
} from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAccount } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';
import type { ActivePhoneCall } from '@/stores/calls/callState';

function CallStatus({ active }: { active: ActivePhoneCall }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { phase, record, talkingSince } = useStore(active.call.store);

  const waiting = t(phase === 'ringing' ? 'inCall.ringing' : 'call.connecting');
  useAnnouncement(talkingSince ? t('inCall.connected') : waiting);

  if (!record || !talkingSince) {
    return (
      <Text variant="title" color="supportingText">
        {waiting}
      </Text>
    );
  }

  return (
    <CallTimer
      since={talkingSince}
      costAt={(seconds) => formats.dollars(runningCostCents(record, seconds))}
    />
  );
}

export function LivePhoneCall({ active }: { active: ActivePhoneCall }) {
  const { call, title } = active;
  const { t } = useTranslation();
  const { phase, record, reconnecting, error, heldSteps } = useStore(call.store);
  const { muted } = useStore(call.media.store);
  const { openKeypad } = useStore(useAccount().preferences.store);

  const [keypadChoice, setKeypadChoice] = useState<boolean | null>(null);
  const [addingCredit, setAddingCredit] = useState(false);

  const showsKeypad = keypadChoice ?? (openKeypad && phase === 'talking');
  const heldDigits = heldSteps.find((step) => step.type === 'digits')?.digits;

  return (
    <>
      <Scroller>
        <View style={styles.stage}>
          {reconnecting && <Notice tone="warning" icon="offline" text={t('call.reconnecting')} />}
          {record?.lowCredit && <Notice tone="warning" text={t('call.lowCredit')} />}
          {error && <Notice tone="error" text={t(`errors.${error}`)} />}

          <View style={styles.callee}>
            {!showsKeypad && <Avatar name={title} size={120} />}

            <Text role="heading" variant="headline" centered>
              {title}
            </Text>

            <CallStatus active={active} />
          </View>

          {heldDigits !== undefined && (
            <Button
              label={t('inCall.sendDigits', { digits: heldDigits })}
              onPress={call.sendHeldDigits}
            />
          )}

          {showsKeypad && <Keypad onKey={call.sendDigits} />}
        </View>
      </Scroller>

      <CallControls>
        <MuteControl muted={muted} onChange={call.media.setMuted} />
        <SpeakerControl />
        <CallControl
          icon="keypad"
          label={t('call.keypad')}
          on={showsKeypad}
          onPress={() => setKeypadChoice(!showsKeypad)}
        />
        <CallControl
          icon="wallet"
          label={t('inCall.addCredit')}
          onPress={() => setAddingCredit(true)}
        />
        <CallControl icon="hangUp" label={t('call.hangUp')} fill="hangUp" onPress={call.hangUp} />
      </CallControls>

      <Sheet
        open={addingCredit}
        title={t('inCall.addCredit')}
        closeLabel={t('inCall.backToCall')}
        onClose={() => setAddingCredit(false)}
      >
        <Balance />
        <TopUpOptions onAdded={() => setAddingCredit(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  callee: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});

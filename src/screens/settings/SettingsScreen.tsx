import { formatPhoneNumber } from '@farline/common/dialing';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import {
  Button,
  ConfirmButton,
  ErrorNotice,
  LinkRow,
  Notice,
  Screen,
  Scroller,
  SectionTitle,
  Stack,
  Text,
  ToggleRow,
} from '@/components';
import { useAccount, useApp } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';

import { Identity } from './Identity';

const TOGGLES = [
  { name: 'dialTones', icon: 'bell' },
  { name: 'haptics', icon: 'vibrate' },
  { name: 'speakerDefault', icon: 'speaker' },
  { name: 'openKeypad', icon: 'keypad' },
  { name: 'browserAnswer', icon: 'globe' },
] as const;

export function SettingsScreen() {
  const { services, session, t } = useApp();
  const navigation = useNavigation();
  const formats = useFormats();
  const account = useAccount();

  const settings = useStore(account.preferences.store);
  const { balanceCents, rental } = useStore(account.overview);
  const unsynced = useStore(account.sync.queue, ({ edits }) => edits.length);
  const pushes = useStore(account.pushes);

  const change = useMutation({ mutationFn: account.preferences.change });
  const answerPage = `${services.config.webOrigin}/answer`;

  return (
    <Screen title={t('tabs.Settings')} tabIcon="settings">
      <Scroller>
        <Identity />

        <SectionTitle title={t('settings.phoneCalls')} />

        <LinkRow
          icon="wallet"
          label={t('credit.topUp')}
          hint={balanceCents === null ? undefined : formats.dollars(balanceCents)}
          onPress={() => navigation.navigate('TopUp')}
        />
        <LinkRow
          icon="hash"
          label={t('number.title')}
          hint={rental?.number ? formatPhoneNumber(rental.number.e164) : t('number.get')}
          onPress={() => navigation.navigate('Number')}
        />
        <LinkRow
          icon="block"
          label={t('blocklist.title')}
          onPress={() => navigation.navigate('Blocklist')}
        />

        <SectionTitle title={t('settings.behaviour')} />

        {TOGGLES.map(({ name, icon }) => (
          <ToggleRow
            key={name}
            icon={icon}
            label={t(`settings.toggle.${name}`)}
            hint={
              name === 'browserAnswer'
                ? t('settings.browserAnswerHint', { address: answerPage })
                : undefined
            }
            on={settings[name]}
            onChange={(on) => change.mutate({ [name]: on })}
          />
        ))}

        <Stack>
          <ErrorNotice error={change.error} />
          {!pushes.available && <Notice icon="bell" text={t('errors.push-unavailable')} />}

          <ConfirmButton
            label={t('signIn.signOut')}
            icon="signOut"
            question={t('settings.signOutQuestion')}
            consequence={
              unsynced > 0
                ? t('settings.unsynced', { count: unsynced })
                : t('settings.signOutConsequence')
            }
            confirmLabel={t('settings.signOutNow')}
            onConfirm={() => session.signOut(account)}
          />

          <Button
            label={t('deleteAccount.title')}
            look="plain"
            tone="red"
            onPress={() => navigation.navigate('DeleteAccount')}
          />

          <Text variant="small" color="supportingText" centered>
            {t('settings.version', { version: services.config.version })}
          </Text>
        </Stack>
      </Scroller>
    </Screen>
  );
}

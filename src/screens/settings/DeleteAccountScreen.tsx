import { formatPhoneNumber } from '@farline/common/dialing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import {
  Button,
  Card,
  ErrorNotice,
  Field,
  ManageSubscription,
  Screen,
  Scroller,
  Stack,
  Text,
} from '@/components';
import { useAccount, useApp, useOnline } from '@/hooks/useApp';
import { useFormats } from '@/hooks/useFormats';

const CONFIRMATION = 'DELETE';

export function DeleteAccountScreen() {
  const { session, t } = useApp();
  const formats = useFormats();
  const online = useOnline();
  const account = useAccount();
  const { balanceCents, rental } = useStore(account.overview);
  const hasPassword = useStore(session.store, ({ user }) => user?.provider === 'password');

  const [word, setWord] = useState('');
  const [password, setPassword] = useState('');

  const remove = useMutation({ mutationFn: () => session.deleteAccount(account, password) });
  const isConfirmed =
    word.trim().toUpperCase() === CONFIRMATION && (!hasPassword || password !== '');

  return (
    <Screen title={t('deleteAccount.title')}>
      <Scroller>
        <Stack>
          <Card>
            <Text>{t('deleteAccount.warning')}</Text>

            {balanceCents !== null && balanceCents > 0 && (
              <Text variant="strong" color="red">
                {t('deleteAccount.creditLost', { amount: formats.dollars(balanceCents) })}
              </Text>
            )}

            {rental?.number && (
              <Text variant="strong" color="red">
                {t('deleteAccount.numberLost', { number: formatPhoneNumber(rental.number.e164) })}
              </Text>
            )}
          </Card>

          <Text>{t('deleteAccount.subscription')}</Text>
          <ManageSubscription />

          <Field
            label={t('deleteAccount.typeWord')}
            hint={hasPassword ? undefined : t('deleteAccount.googleHint')}
            value={word}
            onChangeText={setWord}
            autoCapitalize="characters"
            autoCorrect={false}
          />

          {hasPassword && (
            <Field
              label={t('signIn.password')}
              value={password}
              onChangeText={setPassword}
              secureTextEntry
              autoCapitalize="none"
              autoComplete="current-password"
            />
          )}

          <ErrorNotice error={remove.error} />
          <Button
            label={t('deleteAccount.confirm')}
            tone="red"
            busy={remove.isPending}
            disabled={!online || !isConfirmed}
            onPress={remove.mutate}
          />
        </Stack>
      </Scroller>
    </Screen>
  );
}

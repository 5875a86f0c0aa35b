import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EMAIL_INPUT,
  ErrorNotice,
  FormField,
  Notice,
  Segments,
  Stack,
  Text,
} from '@/components';
import { useServices } from '@/hooks/useApp';

import { accountSchemas, type AccountMode, type AccountValues } from './accountSchemas';

const SEGMENTS: AccountMode[] = ['signIn', 'signUp'];

export function AccountForm() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [mode, setMode] = useState<AccountMode>('signIn');

  const { control, handleSubmit, clearErrors, setFocus } = useForm<AccountValues>({
    resolver: zodResolver(accountSchemas[mode]),
    defaultValues: { name: '', email: '', password: '' },
  });

  const withGoogle = useMutation({ mutationFn: auth.signInWithGoogle });
  const withEmail = useMutation({
    mutationFn({ name, email, password }: AccountValues) {
      if (mode === 'reset') return auth.sendPasswordReset(email);

      return mode === 'signIn' ? auth.signIn(email, password) : auth.signUp(name, email, password);
    },
  });

  const submit = () => void handleSubmit((values) => withEmail.mutate(values))();

  function switchTo(next: AccountMode): void {
    clearErrors();
    withEmail.reset();
    setMode(next);
  }

  return (
    <>
      <Segments
        values={SEGMENTS}
        selected={mode}
        labelOf={(value) => t(`welcome.mode.${value}`)}
        onSelect={switchTo}
      />

      <Stack>
        {mode === 'reset' && <Text>{t('welcome.mode.reset')}</Text>}

        {mode === 'signUp' && (
          <FormField
            control={control}
            name="name"
            label={t('room.yourName')}
            whenInvalid={t('room.nameNeeded')}
            autoComplete="name"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('email')}
          />
        )}

        <FormField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t('signIn.email')}
          whenInvalid={t('errors.invalid-email')}
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={mode === 'reset' ? submit : () => setFocus('password')}
        />

        {mode !== 'reset' && (
          <FormField
            control={control}
            name="password"
            label={t('signIn.password')}
            hint={mode === 'signUp' ? t('welcome.passwordHint') : undefined}
            whenInvalid={t(mode === 'signUp' ? 'errors.weak-password' : 'welcome.passwordNeeded')}
            secureTextEntry
            autoCapitalize="none"
            autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
            onSubmitEditing={submit}
          />
        )}

        <ErrorNotice error={withEmail.error ?? withGoogle.error} />
        {mode === 'reset' && withEmail.isSuccess && (
          <Notice tone="success" text={t('welcome.resetSent')} />
        )}

        <Button label={t(`welcome.submit.${mode}`)} busy={withEmail.isPending} onPress={submit} />

        {mode !== 'reset' && (
          <Button
            label={t('signIn.google')}
            look="outline"
            busy={withGoogle.isPending}
            onPress={withGoogle.mutate}
          />
        )}

        {mode === 'signIn' && (
          <Button label={t('welcome.forgot')} look="plain" onPress={() => switchTo('reset')} />
        )}
        {mode === 'signUp' && <Notice text={t('welcome.reassurance')} />}
      </Stack>
    </>
  );
}

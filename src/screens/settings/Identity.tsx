import { ignore } from '@farline/common/ignore';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Avatar, Button, ErrorNotice, Icon, Notice, Row } from '@/components';
import { useAccount, useApp } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

function UnverifiedEmail() {
  const { services, toast, t } = useApp();
  const { auth } = services;
  const isFocused = useIsFocused();

  const resend = useMutation({
    mutationFn: auth.sendVerificationEmail,
    onSuccess: () => toast(t('settings.verificationSent')),
  });

  useEffect(() => {
    // If this fails, the notice stays until the next look.
    if (isFocused) auth.refreshUser().catch(ignore);
  }, [isFocused, auth]);

  return (
    <Notice band icon="mail" text={t('settings.unverified')}>
      <ErrorNotice error={resend.error} />
      <Button
        label={t('settings.resend')}
        look="outline"
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </Notice>
  );
}

export function Identity() {
  const { session, t } = useApp();
  const navigation = useNavigation();
  const palette = usePalette();
  const { user } = useStore(session.store);
  const { displayName } = useStore(useAccount().preferences.store);

  return (
    <>
      <Row
        title={displayName}
        details={[user?.email]}
        leading={<Avatar name={displayName} />}
        trailing={<Icon name="edit" color={palette.accent} />}
        accessibilityHint={t('settings.changeName')}
        onPress={() => navigation.navigate('DisplayName')}
      />

      {user?.emailVerified === false && <UnverifiedEmail />}
    </>
  );
}

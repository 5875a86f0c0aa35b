import type { MediaKind } from '@farline/common/api/documents';
import { errorCodeOf } from '@farline/common/api/errors';
import { email } from '@farline/common/api/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import { Button, EMAIL_INPUT, FormField, Inline } from '@/components';
import { useAccount, useApp, useOnline } from '@/hooks/useApp';

import { KIND_ICONS } from './kindIcons';

const KINDS: MediaKind[] = ['voice', 'video'];

export function RingUserForm() {
  const { t } = useTranslation();
  const { desk } = useApp();
  const account = useAccount();
  const online = useOnline();

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email })),
    defaultValues: { email: '' },
  });

  const ring = useMutation({
    mutationFn: (to: { email: string; kind: MediaKind }) =>
      desk.ringUser(account, to.email, to.kind),
  });

  return (
    <>
      <FormField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('ring.label')}
        placeholder={t('ring.placeholder')}
        whenInvalid={t('errors.invalid-email')}
        error={ring.error ? t(`errors.${errorCodeOf(ring.error)}`) : undefined}
        onChange={ring.reset}
      />

      <Inline>
        {KINDS.map((kind) => (
          <Button
            key={kind}
            grow
            label={t(`ring.${kind}`)}
            icon={KIND_ICONS[kind]}
            look="outline"
            tone={kind === 'voice' ? 'green' : 'accent'}
            busy={ring.isPending && ring.variables.kind === kind}
            disabled={!online || ring.isPending}
            onPress={handleSubmit((values) => ring.mutate({ ...values, kind }))}
          />
        ))}
      </Inline>
    </>
  );
}

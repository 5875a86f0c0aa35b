import { displayName } from '@farline/common/api/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Screen,
  Scroller,
  Stack,
} from '@/components';
import { useAccount } from '@/hooks/useApp';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const { preferences } = useAccount();

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ displayName })),
    defaultValues: { displayName: preferences.store.getState().displayName },
  });

  const save = useMutation({ mutationFn: preferences.change });

  return (
    <Screen title={t('settings.changeName')}>
      <Scroller>
        <Stack>
          <FormField
            control={control}
            name="displayName"
            label={t('room.yourName')}
            hint={t('settings.nameHint')}
            whenInvalid={t('room.nameNeeded')}
            autoComplete="name"
          />

          <ErrorNotice error={save.error} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={handleSubmit((change) => save.mutate(change))}
          />
        </Stack>
      </Scroller>

      <DiscardGuard dirty={formState.isDirty} saved={save.isSuccess} />
    </Screen>
  );
}

import { roomLink } from '@farline/common/links';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  LINK_INPUT,
  Screen,
  Scroller,
  Stack,
  ToggleRow,
} from '@/components';
import { useAccount, useServices } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/stores/newId';

import { contactSchema, dialTextOf } from './contactSchema';

export function ContactFormScreen({ route: { params } }: ScreenProps<'ContactForm'>) {
  const { t } = useTranslation();
  const { config } = useServices();
  const { sync, addressBook, dialer } = useAccount();

  const [id] = useState(() => params.id ?? newId());
  const existing = sync.contacts.getState().items.get(id);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contactSchema(dialer.getState().region, t)),
    defaultValues: {
      name: existing?.name ?? '',
      phone: dialTextOf(existing ?? { phoneE164: params.phone ?? null, postDial: '' }),
      link: existing?.roomSlug ? roomLink(config.webOrigin, existing.roomSlug) : '',
      favourite: existing?.favourite ?? false,
    },
  });

  const save = useMutation({ mutationFn: addressBook.saveContact });

  return (
    <Screen title={t(params.id ? 'contacts.edit' : 'contacts.new')}>
      <Scroller>
        <Stack>
          <FormField
            control={control}
            name="name"
            label={t('contacts.name')}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="phone"
            label={t('dialer.number')}
            hint={t('contacts.phoneHint')}
            inputMode="tel"
          />
          <FormField
            {...LINK_INPUT}
            control={control}
            name="link"
            label={t('rooms.link')}
            hint={t('contacts.linkHint')}
          />
        </Stack>

        <Controller
          control={control}
          name="favourite"
          render={({ field }) => (
            <ToggleRow
              icon="star"
              label={t('contacts.favourite')}
              on={field.value}
              onChange={field.onChange}
            />
          )}
        />

        <Stack>
          <ErrorNotice error={save.error} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={handleSubmit((contact) => save.mutate({ id, ...contact }))}
          />
        </Stack>
      </Scroller>

      <DiscardGuard dirty={formState.isDirty} saved={save.isSuccess} />
    </Screen>
  );
}

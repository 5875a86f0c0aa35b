import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Avatar,
  Button,
  ConfirmButton,
  GoneDetail,
  Hero,
  Screen,
  Scroller,
  Stack,
  type DetailProps,
} from '@/components';
import { useAccount, useOnline } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';

import { dialTextOf } from './contactSchema';

export function ContactDetail({ id, onClose }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, addressBook } = useAccount();
  const { dial, join } = useCalling();
  const online = useOnline();
  const contact = useStore(sync.contacts, ({ items }) => items.get(id));

  if (!contact) return <GoneDetail />;

  const { name, roomSlug } = contact;
  const phone = dialTextOf(contact);

  return (
    <Screen title={t('contacts.contact')}>
      <Scroller>
        <Stack>
          <Hero emblem={<Avatar name={name} size={120} />} title={name} hint={phone || undefined} />

          {phone !== '' && (
            <Button
              label={t('contacts.callPhone')}
              icon="phone"
              tone="green"
              onPress={() => dial(phone)}
            />
          )}
          {roomSlug !== null && (
            <Button
              label={t('contacts.joinRoom')}
              icon="camera"
              disabled={!online}
              onPress={() => join(roomSlug)}
            />
          )}

          <Button
            label={t('contacts.edit')}
            icon="edit"
            look="outline"
            onPress={() => navigation.navigate('ContactForm', { id })}
          />

          <ConfirmButton
            label={t('contacts.delete')}
            icon="trash"
            question={t('contacts.deleteQuestion', { name })}
            consequence={t('common.cannotUndo')}
            confirmLabel={t('common.delete')}
            onConfirm={() => addressBook.deleteContact(id).then(onClose)}
          />
        </Stack>
      </Scroller>
    </Screen>
  );
}

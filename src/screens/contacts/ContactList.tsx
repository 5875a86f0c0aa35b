import type { Contact } from '@farline/common/api/documents';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  Avatar,
  EmptyState,
  IconButton,
  LoadingState,
  Row,
  SectionTitle,
  type Selection,
} from '@/components';
import { useAccount, useOnline } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';

import { createContactSearch, sortContacts } from './contactSearch';
import { dialTextOf } from './contactSchema';

interface ContactRowProps extends Pick<Selection, 'open'> {
  contact: Contact;
  selected: boolean;
}

const ContactRow = memo(function ContactRow({ contact, selected, open }: ContactRowProps) {
  const { id, name, phoneE164, roomSlug } = contact;
  const { t } = useTranslation();
  const { dial, join } = useCalling();
  const online = useOnline();

  return (
    <Row
      title={name}
      leading={<Avatar name={name} />}
      selected={selected}
      onPress={() => open(id)}
      actions={
        <>
          {roomSlug !== null && (
            <IconButton
              icon="camera"
              label={t('contacts.joinWith', { name })}
              look="filled"
              disabled={!online}
              onPress={() => join(roomSlug)}
            />
          )}

          {phoneE164 !== null && (
            <IconButton
              icon="phone"
              label={t('contacts.dial', { name })}
              look="filled"
              tone="green"
              onPress={() => dial(dialTextOf(contact))}
            />
          )}
        </>
      }
    />
  );
});

function NoContacts({ searching }: { searching: boolean }) {
  const { t } = useTranslation();
  const loaded = useStore(useAccount().sync.contacts, (contacts) => contacts.loaded);
  const online = useOnline();

  if (searching)
    return (
      <EmptyState icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
    );
  if (loaded)
    return <EmptyState icon="people" title={t('contacts.empty')} hint={t('contacts.emptyHint')} />;

  return online ? (
    <LoadingState />
  ) : (
    <EmptyState icon="offline" title={t('common.notLoaded')} hint={t('errors.offline')} />
  );
}

export const ContactList = memo(function ContactList({
  search,
  selectedId,
  open,
}: Selection & { search: string }) {
  const { t } = useTranslation();
  const { sync, dialer } = useAccount();
  const items = useStore(sync.contacts, (contacts) => contacts.items);
  const region = useStore(dialer, (memory) => memory.region);

  const find = useMemo(
    () => createContactSearch(sortContacts([...items.values()]), region),
    [items, region]
  );
  const found = useMemo(() => find(search), [find, search]);

  const searching = search.trim() !== '';
  const hasGroups = !searching && found[0]?.favourite === true;

  return (
    <FlatList
      data={found}
      // Rows hold no state, so a search refills them, which costs less than making new ones.
      keyExtractor={(_contact, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<NoContacts searching={searching} />}
      renderItem={({ item, index }) => (
        <>
          {hasGroups && item.favourite !== found[index - 1]?.favourite && (
            <SectionTitle title={t(item.favourite ? 'contacts.favourites' : 'contacts.others')} />
          )}

          <ContactRow contact={item} selected={item.id === selectedId} open={open} />
        </>
      )}
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});

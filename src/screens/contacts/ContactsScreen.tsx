import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@farline/common/theme';

import { Field, IconButton, ListDetail, Screen, Strip, type Selection } from '@/components';

import { ContactDetail } from './ContactDetail';
import { ContactList } from './ContactList';

function SearchableContacts(selection: Selection) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');

  // The field shows each key at once, and the list follows when there is time.
  const settledSearch = useDeferredValue(search);

  return (
    <>
      <Strip>
        <View style={styles.tools}>
          <View style={styles.search}>
            <Field
              label={t('contacts.search')}
              value={search}
              onChangeText={setSearch}
              inputMode="search"
              autoCorrect={false}
              clearButtonMode="always"
            />
          </View>

          <IconButton
            icon="addPerson"
            label={t('contacts.add')}
            look="filled"
            onPress={() => navigation.navigate('ContactForm', {})}
          />
        </View>
      </Strip>

      <ContactList search={settledSearch} {...selection} />
    </>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();

  return (
    <ListDetail
      route="ContactDetail"
      Detail={ContactDetail}
      icon="people"
      prompt={t('contacts.pick')}
    >
      {(selection) => (
        <Screen title={t('tabs.Contacts')} tabIcon="people">
          <SearchableContacts {...selection} />
        </Screen>
      )}
    </ListDetail>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  search: { flex: 1 },
});

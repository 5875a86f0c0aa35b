import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { column, EmptyState, Field, Row, Screen, Strip, Text } from '@/components';
import { useAccount, useServices } from '@/hooks/useApp';
import { flagOf, listCountries } from '@/i18n/countries';
import { foldText } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';

export function CountryPickerScreen({ navigation }: ScreenProps<'CountryPicker'>) {
  const { t } = useTranslation();
  const { language } = useServices().locale;
  const { dialer } = useAccount();
  const { region } = useStore(dialer);
  const [search, setSearch] = useState('');

  const countries = useMemo(() => listCountries(language), [language]);
  const wanted = foldText(search);

  function pick(code: string): void {
    dialer.setState({ region: code });
    navigation.goBack();
  }

  return (
    <Screen title={t('dialer.country')}>
      <Strip>
        <Field
          label={t('dialer.searchCountries')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      </Strip>

      <FlatList
        data={countries.filter(({ searchText }) => searchText.includes(wanted))}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
        ListEmptyComponent={
          <EmptyState icon="globe" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
        }
        renderItem={({ item: { code, name, callingCode } }) => (
          <Row
            title={name}
            leading={
              <Text variant="title" aria-hidden>
                {flagOf(code)}
              </Text>
            }
            trailing={<Text color="supportingText">{`+${callingCode}`}</Text>}
            selected={code === region}
            aria-selected={code === region}
            onPress={() => pick(code)}
          />
        )}
      />
    </Screen>
  );
}

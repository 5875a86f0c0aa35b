import { dialingCountries } from '@farline/common/dialing';
import { spacing, target, typography } from '@farline/common/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { usePalette } from '@/hooks/usePalette';
import { flagOf } from '@/i18n/countries';

const CountryButton = memo(function CountryButton({ region }: { region: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();

  const callingCode = dialingCountries().find(({ code }) => code === region)?.callingCode ?? '';
  const country = `${flagOf(region)} +${callingCode}`;

  return (
    <Touchable
      aria-label={`${t('dialer.country')}: ${country}`}
      style={styles.country}
      onPress={() => navigation.navigate('CountryPicker')}
    >
      <Text variant="strong">{country}</Text>
      <Icon name="down" color={palette.accent} size={16} />
    </Touchable>
  );
});

interface NumberInputProps {
  typed: string;
  region: string;
  onChange: (typed: string) => void;
}

export function NumberInput({ typed, region, onChange }: NumberInputProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.row, { borderColor: palette.outline }]}>
      <CountryButton region={region} />

      {/* A real field, so that the system's paste menu and a hardware keyboard work. */}
      <TextInput
        aria-label={t('dialer.number')}
        placeholder={t('dialer.number')}
        placeholderTextColor={palette.supportingText}
        value={typed}
        onChangeText={onChange}
        showSoftInputOnFocus={false}
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { color: palette.text }, typed !== '' && styles.filled]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target.minimum,
    paddingHorizontal: spacing.sm,
    fontSize: typography.title.fontSize,
  },
  filled: { fontWeight: typography.title.fontWeight },
});

import { BRAND } from '@farline/common/brand';
import { spacing } from '@farline/common/theme';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { column, Icon, Text } from '@/components';
import { usePalette } from '@/hooks/usePalette';

import { AccountForm } from './AccountForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.page }]}
    >
      <SafeAreaView edges={['top']} style={{ backgroundColor: palette.header }} />

      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.banner, { backgroundColor: palette.header }]}>
          <View style={styles.brand}>
            <Icon name="logo" color={palette.onHeader} size={40} />

            <Text role="heading" variant="display" color="onHeader">
              {BRAND}
            </Text>
          </View>

          <Text color="onHeader" centered>
            {t('welcome.tagline')}
          </Text>
        </View>

        <SafeAreaView edges={['left', 'right', 'bottom']} style={column}>
          <AccountForm />
        </SafeAreaView>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

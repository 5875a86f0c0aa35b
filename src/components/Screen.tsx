import { spacing, target, type IconName } from '@farline/common/theme';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useOnline } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

/** True for a detail that a tablet shows beside its list. */
export const InPaneContext = createContext(false);

interface ScreenProps {
  title: string;
  /** A tab has an icon where other screens have a back button. */
  tabIcon?: IconName;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tabIcon, action, children }: ScreenProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const online = useOnline();
  const inPane = useContext(InPaneContext);

  const isPushed = !tabIcon && !inPane;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: palette.header }}>
        <View style={[styles.header, !isPushed && styles.inset]}>
          {tabIcon && <Icon name={tabIcon} color={palette.onHeader} />}

          {isPushed && (
            <IconButton
              icon="back"
              label={t('common.back')}
              look="plain"
              tone="onHeader"
              onPress={navigation.goBack}
            />
          )}

          <Text
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>

          {action}
        </View>
      </SafeAreaView>

      <SafeAreaView
        edges={isPushed ? ['left', 'right', 'bottom'] : ['left', 'right']}
        style={styles.fill}
      >
        {!online && !inPane && (
          <Notice band tone="warning" icon="offline" text={t('common.offline')} />
        )}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: target.minimum },
  inset: { gap: spacing.sm + spacing.xs, paddingLeft: spacing.md },
});

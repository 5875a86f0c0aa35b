import { radius, spacing } from '@farline/common/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Badge, Icon, Text, Touchable } from '@/components';
import { useAccount } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

const TABS = [
  { name: 'Calls', icon: 'camera' },
  { name: 'Phone', icon: 'phone' },
  { name: 'Contacts', icon: 'people' },
  { name: 'Messages', icon: 'chat' },
  { name: 'Settings', icon: 'settings' },
] as const;

/** Our own bar, because the stock one's labels and targets are too small for our users. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const unseenCalls = useStore(useAccount().overview, (overview) => overview.unseenCalls);

  return (
    <SafeAreaView
      role="tablist"
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: palette.page, borderColor: palette.separator }]}
    >
      {TABS.map(({ name, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const missed = name === 'Phone' ? unseenCalls : 0;

        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={missed > 0 ? t('tabs.missedCalls', { count: missed }) : t(`tabs.${name}`)}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, selected && { backgroundColor: palette.accent }]}>
              <Icon
                name={icon}
                color={selected ? palette.onFill : palette.supportingText}
                size={24}
              />
              <Badge count={missed} />
            </View>

            <Text
              variant="small"
              color={selected ? 'accent' : 'supportingText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingTop: spacing.xs },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.lg },
});

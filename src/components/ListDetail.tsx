import type { IconName } from '@farline/common/theme';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { usePalette } from '@/hooks/usePalette';
import type { DetailRoute } from '@/navigation/routes';

import { InPaneContext, Screen } from './Screen';
import { EmptyState } from './States';

export interface DetailProps {
  id: string;
  onClose: () => void;
}

export interface Selection {
  selectedId: string | null;
  open: (id: string) => void;
}

interface ListDetailProps {
  route: DetailRoute;
  Detail: ComponentType<DetailProps>;
  /** What a tablet shows before anything is picked. */
  icon: IconName;
  prompt: string;
  children: (selection: Selection) => ReactNode;
}

/** On a tablet, a list's detail opens beside it. On a phone, it opens as a screen. */
export function ListDetail({ route, Detail, icon, prompt, children }: ListDetailProps) {
  const navigation = useNavigation();
  const palette = usePalette();
  const isTablet = useIsTablet();
  const [selectedId, select] = useState<string | null>(null);

  const selection = isTablet
    ? { selectedId, open: select }
    : { selectedId: null, open: (id: string) => navigation.navigate(route, { id }) };

  return (
    <View style={styles.panes}>
      <View style={styles.list}>{children(selection)}</View>

      {isTablet && (
        <View style={[styles.detail, { borderColor: palette.separator }]}>
          <InPaneContext value>
            {selectedId ? (
              <Detail key={selectedId} id={selectedId} onClose={() => select(null)} />
            ) : (
              <Screen title="">
                <EmptyState icon={icon} title={prompt} />
              </Screen>
            )}
          </InPaneContext>
        </View>
      )}
    </View>
  );
}

/** For a detail whose item was deleted elsewhere while it was open. */
export function GoneDetail() {
  const { t } = useTranslation();

  return (
    <Screen title="">
      <EmptyState icon="info" title={t('errors.not-found')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  detail: { flexGrow: 3, flexShrink: 1, flexBasis: 300, borderLeftWidth: 1 },
});

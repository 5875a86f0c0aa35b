import { Refusal } from '@farline/common/api/errors';
import { roomLink } from '@farline/common/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, LoadingState, Screen } from '@/components';
import { useServices } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/routes';

export function GuestPreviewScreen({ route }: ScreenProps<'GuestPreview'>) {
  const { t } = useTranslation();
  const { views, config } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <Screen title={t('rooms.preview')}>
      {status === 'failed' ? (
        <ErrorState error={new Refusal('offline')} onRetry={() => setStatus('loading')} />
      ) : (
        <View style={styles.page}>
          <views.WebPage
            url={roomLink(config.webOrigin, route.params.slug)}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />

          {status === 'loading' && (
            <View style={StyleSheet.absoluteFill}>
              <LoadingState />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});

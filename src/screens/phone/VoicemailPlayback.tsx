import type { Voicemail } from '@farline/common/api/documents';
import { formatDuration } from '@farline/common/duration';
import { ignore } from '@farline/common/ignore';
import { spacing } from '@farline/common/theme';
import { useMutation } from '@tanstack/react-query';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CoveredContext, ErrorNotice, Notice, Text } from '@/components';
import { useAccount, useServices } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import type { Playback } from '@/services/voicemail-player/voicemailPlayer';

const NOT_STARTED: Playback = { state: 'finished', positionSeconds: 0 };

export function VoicemailPlayback({ voicemail, title }: { voicemail: Voicemail; title: string }) {
  const { t } = useTranslation();
  const { backend, views, voicemailPlayer: player } = useServices();
  const { voicemails } = useAccount().lists;
  const palette = usePalette();
  const coveredByCall = useContext(CoveredContext);
  const [{ state, positionSeconds }, setPlayback] = useState(NOT_STARTED);

  const isLoaded = state === 'playing' || state === 'paused';

  useEffect(() => {
    if (coveredByCall) return;

    const stopWatching = player.watch((now) =>
      setPlayback(now.state === 'finished' ? NOT_STARTED : now)
    );

    return () => {
      stopWatching();
      setPlayback(NOT_STARTED);
      void player.stop();
    };
  }, [player, coveredByCall]);

  async function start(): Promise<void> {
    const voicemailId = voicemail.id;
    const { url } = await backend.call('voicemailAddress', { voicemailId });

    await player.play({ url, title });
    if (positionSeconds > 0) await player.seek(positionSeconds);

    // If this fails, the message only stays marked as new.
    backend
      .call('markVoicemailListened', { voicemailId })
      .then(() => voicemails.patch(voicemailId, { listened: true }), ignore);
  }

  const toggle = useMutation({
    mutationFn() {
      if (!isLoaded) return start();

      return state === 'playing' ? player.pause() : player.resume();
    },
  });

  function seek(seconds: number): void {
    setPlayback({ state, positionSeconds: seconds });
    if (isLoaded) void player.seek(seconds);
  }

  return (
    <Card>
      <views.Scrubber
        label={t('voicemail.position')}
        seconds={positionSeconds}
        totalSeconds={voicemail.durationSec}
        color={palette.accent}
        trackColor={palette.outline}
        onSeek={seek}
      />

      <View style={styles.times}>
        <Text variant="small">{formatDuration(positionSeconds)}</Text>
        <Text variant="small">{formatDuration(voicemail.durationSec)}</Text>
      </View>

      <ErrorNotice error={toggle.error} />
      {state === 'failed' && <Notice tone="error" text={t('voicemail.failed')} />}

      <Button
        label={t(state === 'playing' ? 'voicemail.pause' : 'voicemail.play')}
        icon={state === 'playing' ? 'pause' : 'play'}
        busy={toggle.isPending && !isLoaded}
        onPress={toggle.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.md },
});

import { formatDuration } from '@farline/common/duration';
import { target } from '@farline/common/theme';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { ScrubberProps } from './views';

const STEP_SECONDS = 5;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function PhoneScrubber({
  label,
  seconds,
  totalSeconds,
  color,
  trackColor,
  onSeek,
}: ScrubberProps) {
  // While a finger holds the thumb, playback must not pull it away.
  const [heldAt, setHeldAt] = useState<number | null>(null);

  function release(position: number) {
    setHeldAt(null);
    onSeek(position);
  }

  // The slider reports only a finger's release, so a screen reader gets steps of its own.
  function step({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS;

    onSeek(Math.min(totalSeconds, Math.max(0, seconds + change)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: `${formatDuration(seconds)} / ${formatDuration(totalSeconds)}` }}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={step}
    >
      <Slider
        style={styles.slider}
        importantForAccessibility="no-hide-descendants"
        value={heldAt ?? seconds}
        maximumValue={totalSeconds}
        minimumTrackTintColor={color}
        maximumTrackTintColor={trackColor}
        thumbTintColor={color}
        tapToSeek
        onSlidingStart={() => setHeldAt(seconds)}
        onSlidingComplete={release}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: target.minimum },
});

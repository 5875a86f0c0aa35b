import { callColors, radius, spacing, target, type IconName } from '@farline/common/theme';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { LARGEST_TEXT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  fill?: 'control' | 'controlOn' | 'answer' | 'hangUp';
  /** Makes it a switch. Leave it out where the label itself changes. */
  on?: boolean;
  large?: boolean;
  unread?: number;
  disabled?: boolean;
}

export function CallControl(props: CallControlProps) {
  const {
    icon,
    label,
    on,
    fill = on ? 'controlOn' : 'control',
    large,
    unread = 0,
    ...touch
  } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  const width = target.callAction * Math.min(Math.max(fontScale, 1), LARGEST_TEXT_SCALE);

  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={unread > 0 ? `${label}, ${t('room.unread', { number: unread })}` : label}
      style={[styles.control, { width }]}
      {...touch}
    >
      <View
        style={[
          styles.disc,
          fill === 'hangUp' && styles.wide,
          large && styles.large,
          { backgroundColor: callColors[fill] },
        ]}
      >
        <Icon
          name={icon}
          color={fill === 'controlOn' ? callColors.onControlOn : callColors.text}
          size={large ? 36 : 28}
        />
        <Badge count={unread} />
      </View>

      <Text variant="small" centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function MuteControl({
  muted,
  onChange,
}: {
  muted: boolean;
  onChange: (muted: boolean) => unknown;
}) {
  const { t } = useTranslation();

  return (
    <CallControl
      icon={muted ? 'microphoneOff' : 'microphone'}
      label={t(muted ? 'call.unmute' : 'call.mute')}
      fill={muted ? 'controlOn' : 'control'}
      onPress={() => onChange(!muted)}
    />
  );
}

export function SpeakerControl() {
  const { t } = useTranslation();
  const { desk } = useApp();
  const on = useStore(desk.store, ({ speaker }) => speaker);

  return (
    <CallControl
      icon="speaker"
      label={t('inCall.speaker')}
      on={on}
      onPress={() => desk.setSpeaker(!on)}
    />
  );
}

/** Once large text makes it scroll, it starts at its end, where the way to hang up is. */
export function CallControls({ children }: PropsWithChildren) {
  const trayRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={trayRef}
      onContentSizeChange={() => trayRef.current?.scrollToEnd({ animated: false })}
      persistentScrollbar
      style={styles.tray}
      contentContainerStyle={styles.controls}
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    rowGap: spacing.sm,
    width: '100%',
    maxWidth: 880,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm + spacing.xs,
  },
  control: { alignItems: 'center', justifyContent: 'flex-start', gap: spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: target.minimum,
    height: target.minimum,
    borderRadius: radius.round,
  },
  wide: { width: target.callAction },
  large: { width: target.callAction, height: target.callAction },
});

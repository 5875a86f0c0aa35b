import { initialsOf } from '@farline/common/names';
import {
  avatarFillFor,
  callColors,
  radius,
  type IconName,
  type Palette,
} from '@farline/common/theme';
import { StyleSheet, Text, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 60 }: AvatarProps) {
  const initials = initialsOf(name);

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: avatarFillFor(name) }]}
    >
      {initials ? (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" color={callColors.text} size={size * 0.48} />
      )}
    </View>
  );
}

interface IconDiscProps {
  icon: IconName;
  size?: number;
  tone?: keyof Palette;
}

export function IconDisc({ icon, size = 52, tone = 'accent' }: IconDiscProps) {
  const palette = usePalette();
  const backgroundColor = tone === 'accent' ? palette.tint : palette.panel;

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={palette[tone]} size={size * 0.48} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  initials: { color: callColors.text, fontWeight: '700' },
});

import { ICON_STROKE, iconPaths, type IconName } from '@farline/common/theme';
import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export const Icon = memo(function Icon({ name, color, size = 28 }: IconProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          fill="none"
          stroke={color}
          strokeWidth={ICON_STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

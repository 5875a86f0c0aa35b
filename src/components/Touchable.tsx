import { target } from '@farline/common/theme';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useFeedback } from '@/hooks/useFeedback';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Nobody waits for the result, so work that can fail must show its own failure. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Every control is built on this, which gives it a role, its least size and its feedback. */
export function Touchable({ onPress, style, role = 'button', ...rest }: TouchableProps) {
  const feedback = useFeedback();

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      onPress={() => {
        feedback.tap();
        void onPress();
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: target.minimum, minHeight: target.minimum, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

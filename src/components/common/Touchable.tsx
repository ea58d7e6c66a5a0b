import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY_DROP = 0.2;
const PRESSED_SCALE_DROP = 0.02;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress?: () => unknown;
  /** Ignores presses and reports the busy state, without dimming. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press feedback, disabled look, double-tap guard. */
export function Touchable({
  onPress,
  busy = false,
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  const isHandlingPress = useRef(false);
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.value * PRESSED_OPACITY_DROP,
    transform: [{ scale: 1 - pressProgress.value * PRESSED_SCALE_DROP }],
  }));

  const animatePress = (target: number) => {
    pressProgress.value = withTiming(target, { duration: durations.press });
  };

  const handlePress = () => {
    if (busy || isHandlingPress.current) {
      return;
    }
    const result = onPress?.();
    if (result instanceof Promise) {
      isHandlingPress.current = true;
      result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  };

  return (
    <AnimatedPressable
      role="button"
      aria-busy={busy}
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
    />
  );
}

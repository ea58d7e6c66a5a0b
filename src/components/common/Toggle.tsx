import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook, durations, radii, sizes, spacing } from '../../theme';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface ToggleProps {
  /** Spoken text; the switch shows none. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** Shows a spinner and ignores presses until the change is confirmed. */
  pending?: boolean;
  disabled?: boolean;
}

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

export function Toggle({
  label,
  value,
  onChange,
  pending = false,
  disabled,
}: ToggleProps) {
  const styles = useStyles();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(thumbOffset, { duration: durations.press }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      busy={pending}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {pending && <Spinner label="Waiting for confirmation" />}
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radii.full,
    backgroundColor: colors.inputOutline,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
  },
}));

import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '../../theme';
import { Stack } from './Stack';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
}

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

export function SkeletonBlock({
  height,
  width,
  radius = 'card',
  grow = false,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          height,
          width,
          borderRadius: radii[radius],
          backgroundColor: colors.track,
        },
        grow && styles.grow,
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonList({
  count = 3,
  height = 88,
}: {
  count?: number;
  height?: number;
}) {
  return (
    <Stack>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });

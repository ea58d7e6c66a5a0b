import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook, radii, useTheme } from '../../theme';
import { getProgressAccessibilityProps, type ProgressProps } from './progress';
import { useAnimatedFraction } from './useAnimatedFraction';

export function ProgressBar({ label, percent, tone = 'good' }: ProgressProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const fraction = useAnimatedFraction((percent ?? 0) / 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${fraction.value * 100}%`,
  }));

  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: tones[tone].fill }, widthStyle]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.full },
}));

import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durations } from '../../theme';
import { clampNumber } from '../../utils/numbers';

/** Animates from 0 to `fraction`, clamped to 0..1, and follows its changes. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);

  useEffect(() => {
    animatedFraction.value = withTiming(clampNumber(fraction, 0, 1), {
      duration: durations.fill,
    });
  }, [animatedFraction, fraction]);

  return animatedFraction;
}

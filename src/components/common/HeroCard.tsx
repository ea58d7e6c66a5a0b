import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../services';
import {
  durations,
  IsOnHeroContext,
  radii,
  spacing,
  useTheme,
  type HeroTone,
} from '../../theme';

interface HeroCardProps {
  variant: HeroTone;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The one gradient card of a screen. Its children get the on-gradient theme. */
export function HeroCard({ variant, style, testID, children }: HeroCardProps) {
  const [variants, setVariants] = useState({
    previous: variant,
    current: variant,
  });
  if (variant !== variants.current) {
    setVariants({ previous: variants.current, current: variant });
  }

  return (
    <View testID={testID} style={[styles.card, style]}>
      <GradientLayer variant={variants.previous} />
      {variants.current !== variants.previous && (
        <FadeInLayer key={variants.current}>
          <GradientLayer variant={variants.current} />
        </FadeInLayer>
      )}
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
      <IsOnHeroContext value={true}>{children}</IsOnHeroContext>
    </View>
  );
}

function GradientLayer({ variant }: { variant: HeroTone }) {
  const { Gradient } = useServices();
  const { heroGradients } = useTheme();
  return (
    <Gradient colors={heroGradients[variant]} style={StyleSheet.absoluteFill} />
  );
}

function FadeInLayer({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withTiming(1, { duration: durations.fill });
  }, [opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: '#FFFFFF0A',
  },
  outerCircle: { top: -84, right: -64, width: 216, height: 216 },
  innerCircle: { top: -44, right: -24, width: 136, height: 136 },
});

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme, type Tone } from '../../theme';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressArcProps {
  fraction: number;
  tone: Tone;
  size: number;
  strokeWidth: number;
  /** Degrees clockwise from 3 o'clock. */
  startAngle: number;
  sweepAngle: number;
}

/** A circular track and its filled part, drawn behind the parent's content. */
export function ProgressArc({
  fraction,
  tone,
  size,
  strokeWidth,
  startAngle,
  sweepAngle,
}: ProgressArcProps) {
  const { colors, tones } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * sweepAngle) / 360;

  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - animatedFraction.value),
  }));

  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    strokeDasharray: `${arcLength} ${2 * circumference}`,
  } as const;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <G transform={`rotate(${startAngle} ${center} ${center})`}>
          <Circle {...circleProps} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={tones[tone].fill}
              animatedProps={animatedProps}
            />
          )}
        </G>
      </Svg>
    </View>
  );
}

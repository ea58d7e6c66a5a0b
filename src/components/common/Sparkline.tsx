import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme, type Tone } from '../../theme';

interface SparklineProps {
  values: readonly number[];
  tone: Tone;
  width?: number;
  height?: number;
}

const STROKE_WIDTH = 2;
// The vertical span is at least this share of the peak, so that noise looks flat.
const MIN_SPAN_RATIO = 0.3;

/** A decorative trend line. Fewer than two `values` draw nothing. */
export function Sparkline({
  values,
  tone,
  width = 48,
  height = 20,
}: SparklineProps) {
  const { tones } = useTheme();
  if (values.length < 2) {
    return null;
  }

  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(max - min, Math.abs(max) * MIN_SPAN_RATIO) || 1;
  const xStep = (width - STROKE_WIDTH) / (values.length - 1);
  const yScale = (height - STROKE_WIDTH) / span;
  const points = values.map((value, index) => {
    const x = STROKE_WIDTH / 2 + index * xStep;
    const y = height / 2 - (value - (min + max) / 2) * yScale;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={tones[tone].fill}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

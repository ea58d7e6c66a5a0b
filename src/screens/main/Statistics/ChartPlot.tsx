import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../../../theme';
import type { ChartGeometry } from './chartGeometry';

// Room around the plot for the strokes and dots on its edges.
const OVERFLOW = 4;

/** The line, its area and the band limits. Each zone gives them its colour. */
export function ChartPlot({ geometry }: { geometry: ChartGeometry }) {
  const { colors, tones } = useTheme();
  const gradientId = useId();
  const { width, height, zones, limits } = geometry;
  const paint = zones.length > 0 ? `url(#${gradientId})` : tones.info.fill;

  return (
    <Svg
      width={width + 2 * OVERFLOW}
      height={height + 2 * OVERFLOW}
      style={styles.plot}
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          {zones.flatMap(({ level, top, bottom }) =>
            [top + 0.5, bottom - 0.5].map(y => (
              <Stop
                key={`${level} ${y}`}
                offset={y / height}
                stopColor={tones[level].fill}
              />
            )),
          )}
        </LinearGradient>
      </Defs>
      <G transform={`translate(${OVERFLOW} ${OVERFLOW})`}>
        <Line x2={width} y1={height} y2={height} stroke={colors.track} />
        {limits.map(({ y }) => (
          <Line
            key={y}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.inputOutline}
            strokeOpacity={0.5}
            strokeDasharray="3 4"
          />
        ))}
        <Path d={geometry.areaPath} fill={paint} opacity={0.16} />
        <Path
          testID="chart-line"
          d={geometry.linePath}
          fill="none"
          stroke={paint}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {geometry.isolatedPoints.map(({ at, x, y, level }) => (
          <Circle
            key={at}
            cx={x}
            cy={y}
            r={2.5}
            fill={tones[level ?? 'info'].fill}
          />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
});

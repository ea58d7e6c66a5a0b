import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Typography } from '../../../components/common';
import { createStyleHook, radii, spacing, useTheme } from '../../../theme';
import type { ChartPoint } from '../../../types/statistics';
import {
  findNearestPoint,
  findPeakPoint,
  type ChartGeometry,
} from './chartGeometry';

interface ChartCursorProps {
  geometry: ChartGeometry;
  formatPoint: (point: ChartPoint) => string;
}

export const TOOLTIP_HEIGHT = 36;
const DOT_SIZE = 12;
// A drag that moves this far vertically first scrolls the screen instead.
const DRAG_THRESHOLD: [number, number] = [-8, 8];

/**
 * Marks the peak until the user drags. The position is this component's own
 * state, so a drag does not re-render the plot.
 */
export function ChartCursor({ geometry, formatPoint }: ChartCursorProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const [cursorX, setCursorX] = useState<number>();
  const { points, width } = geometry;
  const point =
    cursorX === undefined
      ? findPeakPoint(points)
      : findNearestPoint(points, cursorX);

  const moveCursor = ({ x }: { x: number }) => setCursorX(x);
  const dragGesture = usePanGesture({
    testID: 'chart-drag',
    runOnJS: true,
    activeOffsetX: DRAG_THRESHOLD,
    failOffsetY: DRAG_THRESHOLD,
    onBegin: moveCursor,
    onUpdate: moveCursor,
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.tooltipRow}>
          {/* The spacers' ratio keeps the tooltip over the point and inside the plot. */}
          <View style={{ flexGrow: point.x }} />
          <View testID="chart-tooltip" style={styles.tooltip}>
            <Typography
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.tooltipText}
            >
              {formatPoint(point)}
            </Typography>
          </View>
          <View style={{ flexGrow: width - point.x }} />
        </View>
        <View style={[styles.line, { left: point.x }]} />
        <View
          style={[
            styles.dot,
            {
              left: point.x,
              top: point.y,
              backgroundColor: tones[point.level ?? 'info'].fill,
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tooltipRow: {
    marginTop: -TOOLTIP_HEIGHT,
    marginHorizontal: -spacing.sm,
    flexDirection: 'row',
  },
  tooltip: {
    flexShrink: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  tooltipText: { color: colors.card },
  line: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
    opacity: 0.5,
    backgroundColor: colors.inputOutline,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));

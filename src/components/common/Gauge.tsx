import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { ProgressArc } from './ProgressArc';

interface GaugeProps {
  /** The filled part of the arc, 0 to 1. */
  fraction: number;
  tone: Tone;
  children: ReactNode;
}

const GAUGE_SIZE = 196;

/** A 270° arc, open at the bottom, around centred content. */
export function Gauge({ fraction, tone, children }: GaugeProps) {
  return (
    <View style={styles.gauge}>
      <ProgressArc
        fraction={fraction}
        tone={tone}
        size={GAUGE_SIZE}
        strokeWidth={12}
        startAngle={135}
        sweepAngle={270}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: GAUGE_SIZE,
    height: GAUGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.xl,
  },
});

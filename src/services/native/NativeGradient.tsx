import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../types';

const START = { x: 0, y: 0 };
const ENDS = { diagonal: { x: 1, y: 1 }, vertical: { x: 0, y: 1 } };

/** LinearGradient mishandles padding on iOS, so it only fills the background. */
export function NativeGradient({
  colors,
  direction = 'diagonal',
  children,
  ...viewProps
}: GradientProps) {
  const borderRadius = StyleSheet.flatten(viewProps.style)?.borderRadius;
  return (
    <View {...viewProps}>
      <LinearGradient
        colors={[...colors]}
        start={START}
        end={ENDS[direction]}
        pointerEvents="none"
        style={[StyleSheet.absoluteFill, { borderRadius }]}
      />
      {children}
    </View>
  );
}

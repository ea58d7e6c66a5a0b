import { useWindowDimensions, View } from 'react-native';

import {
  createStyleHook,
  radii,
  sizes,
  useTheme,
  type Tone,
} from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';

export interface EmptyIllustrationProps {
  icon: IconName;
  tone?: Tone;
  /** Up to three smaller icons on the outer ring, which they enlarge if there is room. */
  orbitIcons?: readonly IconName[];
}

const RING_SCALES = [1, 0.75, 0.5];
const ORBIT_ANGLES = [-2.5, -0.4, 1];
const SHORT_WINDOW_HEIGHT = 700;

export function EmptyIllustration({
  icon,
  tone = 'good',
  orbitIcons = [],
}: EmptyIllustrationProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const size = orbitIcons.length > 0 && !isShortWindow ? 216 : 136;

  return (
    <View style={[styles.illustration, { width: size, height: size }]}>
      {RING_SCALES.map(scale => (
        <View
          key={scale}
          style={[
            styles.ring,
            {
              width: size * scale,
              height: size * scale,
              backgroundColor: tones[tone].tint,
            },
          ]}
        />
      ))}
      <Icon name={icon} size={Math.round(size * 0.28)} color={tone} />
      {ORBIT_ANGLES.map((angle, index) => {
        const orbitIcon = orbitIcons[index];
        const transform = [
          { translateX: Math.cos(angle) * size * 0.45 },
          { translateY: Math.sin(angle) * size * 0.45 },
        ];
        return (
          orbitIcon && (
            <View key={angle} style={[styles.orbitIcon, { transform }]}>
              <Icon name={orbitIcon} color={tone} />
            </View>
          )
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.6 },
  orbitIcon: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
}));

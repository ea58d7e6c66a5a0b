import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** As wide as its label inside a `Row`; a `Stack` stretches it. */
export function Badge({ label, tone = 'neutral', style }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }, style]}>
      <Typography variant="captionStrong" color={tone} align="center">
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.tile,
  },
});

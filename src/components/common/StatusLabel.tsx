import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../theme';
import { Typography } from './Typography';

interface StatusLabelProps {
  label: string;
  tone: Tone;
  /** Body size in the primary colour, instead of a secondary caption. */
  strong?: boolean;
}

export function StatusDot({ tone }: { tone: Tone }) {
  const { tones } = useTheme();
  return <View style={[styles.dot, { backgroundColor: tones[tone].fill }]} />;
}

/** A coloured dot with the word for the status. */
export function StatusLabel({ label, tone, strong = false }: StatusLabelProps) {
  return (
    <View style={styles.row}>
      <StatusDot tone={tone} />
      <Typography
        variant={strong ? 'strong' : 'caption'}
        color={strong ? 'primary' : 'secondary'}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});

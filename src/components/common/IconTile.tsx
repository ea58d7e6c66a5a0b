import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'good', size = 40 }: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});

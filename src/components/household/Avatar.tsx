import { StyleSheet } from 'react-native';

import { useServices } from '../../services';
import { lightTheme, radii, IsOnHeroContext } from '../../theme';
import { Typography } from '../common';

const TEXT_VARIANTS = { 40: 'strong', 56: 'reading', 96: 'hero' } as const;

/** The first character of `name` on the brand gradient. */
export function Avatar({
  name,
  size,
}: {
  name: string;
  size: keyof typeof TEXT_VARIANTS;
}) {
  const { Gradient } = useServices();
  const [firstCharacter = ''] = name;
  return (
    <Gradient
      aria-hidden
      colors={lightTheme.heroGradients.good}
      style={[styles.circle, { width: size, height: size }]}
    >
      <IsOnHeroContext value={true}>
        <Typography variant={TEXT_VARIANTS[size]} allowFontScaling={false}>
          {firstCharacter.toUpperCase()}
        </Typography>
      </IsOnHeroContext>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});

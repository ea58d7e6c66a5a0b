import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface HeroMetricProps {
  label: string;
  /** Puts the label and the content on one line. */
  inline?: boolean;
  spokenLabel?: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A labelled value in a hero card. Tiles in a wrapping `Row` share its width. */
export function HeroMetric({
  label,
  inline = false,
  spokenLabel,
  onPress,
  style,
  children,
}: HeroMetricProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={spokenLabel}
      {...(onPress && { onPress })}
      style={[
        styles.tile,
        inline && styles.inline,
        onPress && styles.target,
        style,
      ]}
    >
      <Typography variant="caption" color="secondary">
        {label}
      </Typography>
      {children}
    </Container>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minWidth: '28%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  inline: {
    minWidth: '45%',
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  target: { minHeight: sizes.touchTarget },
}));

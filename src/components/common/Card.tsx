import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  /** Spoken text. With it, screen readers treat the card as one element. */
  label?: string;
  onPress?: () => unknown;
  /** Less vertical padding, for a card of one row. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({
  label,
  onPress,
  dense = false,
  style,
  testID,
  children,
}: CardProps) {
  const styles = useStyles();
  const props = {
    'aria-label': label,
    style: [styles.card, dense && styles.dense, style],
    testID,
  };

  if (onPress) {
    return (
      <Touchable {...props} onPress={onPress}>
        {children}
      </Touchable>
    );
  }
  return (
    <View {...props} accessible={label !== undefined}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow, isDark }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: isDark ? colors.divider : colors.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  dense: { paddingVertical: spacing.md },
}));

import type { StyleProp, ViewStyle } from 'react-native';

import {
  createStyleHook,
  radii,
  sizes,
  spacing,
  type ContentColor,
} from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where that is ambiguous alone. */
  spokenLabel?: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 pt high instead of 52, for use inside cards. */
  compact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'onDanger',
  text: 'good',
};

export function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  compact = false,
  grow = false,
  loading = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={spokenLabel}
      busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        grow && styles.grow,
        style,
      ]}
    >
      {loading && <Spinner color={color} />}
      {!loading && icon && <Icon name={icon} size={18} color={color} />}
      <Typography variant="strong" color={color} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  primary: { backgroundColor: colors.accent },
  secondary: {
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: isDark ? colors.inset : colors.card,
  },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
}));

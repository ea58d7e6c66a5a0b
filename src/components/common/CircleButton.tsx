import { createStyleHook, radii, sizes } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface CircleButtonProps extends Omit<TouchableProps, 'busy' | 'children'> {
  icon: IconName;
  /** Spoken text; the button shows none. */
  label: string;
  variant?: 'card' | 'inset' | 'accent' | 'plain';
  loading?: boolean;
}

const CONTENT_COLORS = {
  card: 'primary',
  inset: 'secondary',
  accent: 'onAccent',
  plain: 'secondary',
} as const;

export function CircleButton({
  icon,
  label,
  variant = 'card',
  loading = false,
  style,
  ...touchableProps
}: CircleButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      busy={loading}
      style={[styles.button, styles[variant], style]}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  card: { backgroundColor: colors.card },
  inset: { backgroundColor: colors.inset },
  accent: { backgroundColor: colors.accent, borderWidth: 0 },
  plain: { borderWidth: 0 },
}));

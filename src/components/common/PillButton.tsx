import { View } from 'react-native';

import { createStyleHook, radii, sizes } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface PillButtonProps extends Omit<TouchableProps, 'busy' | 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  loading?: boolean;
  /** Uses the inset colour, for a pill inside a card. */
  inset?: boolean;
}

export function PillButton({
  label,
  icon,
  trailingIcon,
  selected = false,
  loading = false,
  inset = false,
  style,
  ...touchableProps
}: PillButtonProps) {
  const styles = useStyles();
  const textColor = selected ? 'onAccent' : 'primary';
  const iconColor = selected ? 'onAccent' : 'good';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      busy={loading}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          inset && styles.inset,
          selected && styles.selected,
        ]}
      >
        {loading && <Spinner color={iconColor} />}
        {!loading && icon && <Icon name={icon} size={18} color={iconColor} />}
        <Typography variant="label" color={textColor} numberOfLines={1}>
          {label}
        </Typography>
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color={textColor} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.pill,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.inset },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

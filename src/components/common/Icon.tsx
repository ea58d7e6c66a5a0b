import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { getContentColor, useTheme, type ContentColor } from '../../theme';
import type { IconName } from '../../types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getContentColor(theme, color)}
    />
  );
}

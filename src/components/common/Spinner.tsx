import { ActivityIndicator } from 'react-native';

import { getContentColor, useTheme, type ContentColor } from '../../theme';

interface SpinnerProps {
  color?: ContentColor;
  label?: string;
}

export function Spinner({ color = 'good', label = 'Loading' }: SpinnerProps) {
  const theme = useTheme();
  return (
    <ActivityIndicator
      role="progressbar"
      aria-label={label}
      color={getContentColor(theme, color)}
    />
  );
}

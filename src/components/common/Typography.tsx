import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  getContentColor,
  textStyles,
  useTheme,
  type ContentColor,
  type TextStyleName,
} from '../../theme';

export interface TypographyProps extends TextProps {
  variant?: TextStyleName;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
}

// These variants sit in rings and charts of a fixed size, or are large already.
const MAX_FONT_SCALES: Partial<Record<TextStyleName, number>> = {
  gauge: 1.1,
  hero: 1.2,
  title: 1.3,
  axis: 1.15,
};

export function Typography({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        textStyles[variant],
        { color: getContentColor(theme, color), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});

import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createStyleHook,
  sizes,
  spacing,
  textStyles,
  useTheme,
} from '../../theme';
import type { IconName } from '../../types/icons';
import { CircleButton } from './CircleButton';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Text after the input, such as a unit. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  error,
  hint,
  icon,
  suffix,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame {...{ label, labelHidden, error, hint }}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...(secureTextEntry && {
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {suffix ? <Typography color="secondary">{suffix}</Typography> : null}
        {secureTextEntry && (
          <CircleButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    includeFontPadding: false,
    color: colors.text,
  },
  revealButton: { marginHorizontal: -spacing.md },
}));

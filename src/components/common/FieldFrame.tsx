import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, sizes, spacing } from '../../theme';
import { Typography } from './Typography';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
}

/** The label above a form control, and its error or hint below. */
export function FieldFrame({
  label,
  labelHidden = false,
  error,
  hint,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      {!labelHidden && (
        <Typography aria-hidden variant="label" style={styles.caption}>
          {label}
        </Typography>
      )}
      {children}
      {error ? (
        <View aria-live="polite">
          <Typography
            role="alert"
            variant="caption"
            color="poor"
            style={styles.caption}
          >
            {error}
          </Typography>
        </View>
      ) : null}
      {!error && hint ? (
        <Typography variant="caption" color="secondary" style={styles.caption}>
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyleHook(({ colors, tones }) => ({
  frame: { gap: 6 },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderColor: tones.good.text,
    boxShadow: `0 0 0 3px ${tones.good.tint}`,
  },
  invalidBox: { borderColor: tones.poor.text, boxShadow: [] },
}));

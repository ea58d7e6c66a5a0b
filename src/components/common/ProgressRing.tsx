import { formatPercent } from '../../utils/numbers';
import { getProgressAccessibilityProps, type ProgressProps } from './progress';
import { ProgressArc } from './ProgressArc';
import { Stack } from './Stack';
import { Typography } from './Typography';

const RING_SIZES = {
  small: { size: 52, strokeWidth: 5, variant: 'captionStrong' },
  medium: { size: 76, strokeWidth: 7, variant: 'section' },
  large: { size: 116, strokeWidth: 9, variant: 'title' },
} as const;

/** A ring with its percentage inside; the large size also shows `label`. */
export function ProgressRing({
  label,
  percent,
  tone = 'good',
  size: sizeName = 'medium',
}: ProgressProps & { size?: keyof typeof RING_SIZES }) {
  const { size, strokeWidth, variant } = RING_SIZES[sizeName];
  return (
    <Stack
      {...getProgressAccessibilityProps(label, percent)}
      gap="none"
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <ProgressArc
        fraction={(percent ?? 0) / 100}
        tone={tone}
        size={size}
        strokeWidth={strokeWidth}
        startAngle={-90}
        sweepAngle={360}
      />
      <Typography variant={variant} maxFontSizeMultiplier={1.15}>
        {formatPercent(percent)}
      </Typography>
      {sizeName === 'large' && (
        <Typography
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Typography>
      )}
    </Stack>
  );
}

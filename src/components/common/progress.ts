import type { ViewProps } from 'react-native';

import type { Tone } from '../../theme';
import { formatPercent } from '../../utils/numbers';

export interface ProgressProps {
  /** Spoken name of the quantity. */
  label: string;
  /** 0 to 100, or null if unknown. */
  percent: number | null;
  tone?: Tone;
}

export function getProgressAccessibilityProps(
  label: string,
  percent: number | null,
): ViewProps {
  return {
    accessible: true,
    role: 'meter',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent ?? 0),
    'aria-valuetext': percent === null ? 'Unknown' : formatPercent(percent),
  };
}

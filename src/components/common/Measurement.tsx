import { Typography } from './Typography';

interface MeasurementProps {
  value: string;
  unit: string;
  size?: 'title' | 'reading' | 'section';
  /** Greys out the value of a stale reading. */
  muted?: boolean;
}

/** A formatted value with its unit on the same baseline. */
export function Measurement({
  value,
  unit,
  size = 'reading',
  muted = false,
}: MeasurementProps) {
  return (
    <Typography variant={size} color={muted ? 'secondary' : 'primary'}>
      {value}
      <Typography variant="caption" color="secondary">
        {` ${unit}`}
      </Typography>
    </Typography>
  );
}

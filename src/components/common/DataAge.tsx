import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge, type TimeInput } from '../../utils/dates';
import { Typography, type TypographyProps } from './Typography';

interface DataAgeProps extends TypographyProps {
  at: TimeInput;
  /** Text before the age, such as "Updated". */
  prefix?: string;
}

/** The age of a value, such as "5 min ago". It keeps itself current. */
export function DataAge({ at, prefix, ...textProps }: DataAgeProps) {
  const age = formatAge(at, useCurrentTime());
  return (
    <Typography variant="caption" color="secondary" {...textProps}>
      {prefix ? `${prefix} ${age}` : age}
    </Typography>
  );
}

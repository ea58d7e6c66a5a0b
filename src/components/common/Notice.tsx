import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Typography } from './Typography';

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'check-circle-outline',
  moderate: 'alert-outline',
  poor: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  /** Nothing is rendered without it, so `error?.message` can be passed as is. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'loading'>;
}

/** An inline message: an error by default, a hint with another `tone`. */
export function Notice({ message, tone = 'poor', icon, action }: NoticeProps) {
  const { tones } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Row
      aria-live="polite"
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <Stack grow gap="sm" align="flex-start">
        <Typography
          role={tone === 'poor' ? 'alert' : undefined}
          variant="label"
          color={tone}
          style={styles.message}
        >
          {message}
        </Typography>
        {action && <Button compact variant="secondary" {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  message: { fontSize: 13, lineHeight: 20 },
});

import type { Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Typography } from './Typography';

interface LinkCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Without it the card is static and has no chevron. */
  onPress?: () => void;
  testID?: string;
}

export function LinkCard({
  icon,
  tone,
  title,
  message,
  ...cardProps
}: LinkCardProps) {
  return (
    <Card {...cardProps} label={`${title}. ${message}`} dense>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="none">
          <Typography variant="strong">{title}</Typography>
          <Typography variant="caption" color="secondary">
            {message}
          </Typography>
        </Stack>
        {cardProps.onPress && <Icon name="chevron-right" color="secondary" />}
      </Row>
    </Card>
  );
}

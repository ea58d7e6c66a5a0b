import type { ReactNode } from 'react';

import {
  CircleButton,
  Row,
  Stack,
  Typography,
  type IconName,
} from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface InviteeRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  revokeButton: { icon: IconName; label: string; onPress: () => void };
}

// An e-mail address has no line break opportunity, and both of its ends identify it.
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  ellipsizeMode: 'middle',
} as const;

export function InviteeRow({
  leading,
  title,
  subtitle,
  revokeButton,
}: InviteeRowProps) {
  const isOnline = useIsOnline();
  return (
    <Row>
      {leading}
      <Stack accessible grow gap="none">
        <Typography {...SINGLE_LINE_PROPS} variant="label">
          {title}
        </Typography>
        <Typography {...SINGLE_LINE_PROPS} variant="caption" color="secondary">
          {subtitle}
        </Typography>
      </Stack>
      <CircleButton {...revokeButton} variant="inset" disabled={!isOnline} />
    </Row>
  );
}

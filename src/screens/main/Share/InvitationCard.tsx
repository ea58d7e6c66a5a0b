import {
  Button,
  Card,
  IconTile,
  Row,
  showToast,
  Stack,
  Typography,
} from '../../../components/common';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services';
import { createStyleHook, radii, spacing } from '../../../theme';
import type { Share } from '../../../types/api';
import { formatAge } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';
import { InviteeRow } from './InviteeRow';

function InvitationCode({ code, email }: { code: string; email: string }) {
  const styles = useStyles();
  const { clipboard } = useServices();

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    showToast({
      title: 'Code copied',
      message: 'They enter it when signing up, or in Alerts. It works once.',
    });
  }

  return (
    <Row wrap gap="none" justify="space-between" style={styles.codeBox}>
      <Stack gap="none">
        <Typography variant="caption" color="secondary">
          Invitation code
        </Typography>
        <Typography selectable variant="section" style={styles.code}>
          {code}
        </Typography>
      </Stack>
      <Button
        variant="text"
        icon="content-copy"
        label="Copy"
        spokenLabel={`Copy the code for ${email}`}
        onPress={copyCode}
      />
    </Row>
  );
}

export function InvitationCard({
  share,
  onWithdraw,
}: {
  share: Share;
  onWithdraw: () => void;
}) {
  const now = useCurrentTime();

  return (
    <Card testID="invitation">
      <InviteeRow
        leading={<IconTile icon="email-fast-outline" tone="moderate" />}
        title={share.inviteeEmail}
        subtitle={joinDetails(
          `Invited ${formatAge(share.createdAt, now)}`,
          share.code === null && 'Code used',
        )}
        revokeButton={{
          icon: 'close',
          label: `Withdraw the invitation for ${share.inviteeEmail}`,
          onPress: onWithdraw,
        }}
      />
      {share.code && (
        <InvitationCode code={share.code} email={share.inviteeEmail} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  codeBox: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  code: { letterSpacing: 1 },
}));

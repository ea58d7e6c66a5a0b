import { ConfirmSheet, showToast } from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRevokeShare } from '../../../hooks/useShares';
import type { Share } from '../../../types/api';

function describeRevocation({ status, inviteeName, inviteeEmail }: Share) {
  const name = inviteeName ?? inviteeEmail;
  return status === 'accepted'
    ? {
        title: `Remove ${name}?`,
        message: 'This device and its alerts disappear from their app at once.',
        confirmLabel: 'Remove access',
        result: `${name} no longer has access`,
      }
    : {
        title: 'Withdraw the invitation?',
        message: `${name} will no longer be able to accept it or use its code.`,
        confirmLabel: 'Withdraw invitation',
        result: 'Invitation withdrawn',
      };
}

export function RevokeSheet({
  share,
  onClose,
}: {
  share: Share;
  onClose: () => void;
}) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useRevokeShare();
  const { result, ...texts } = describeRevocation(share);

  function showResult(): void {
    onClose();
    showToast({ title: result });
  }

  return (
    <ConfirmSheet
      {...texts}
      visible
      danger
      error={error?.message}
      loading={isPending}
      disabled={!isOnline}
      onConfirm={() => mutate(share.id, { onSuccess: showResult })}
      onClose={onClose}
    />
  );
}

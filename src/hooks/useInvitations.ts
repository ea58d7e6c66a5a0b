import { useMutation } from '@tanstack/react-query';

import {
  acceptInvitation,
  declineInvitation,
  redeemInvitationCode,
} from '../networking/invitations';
import { invalidateResources } from '../store/queryClient';
import { selectHome } from './useHomes';

function refetchAccess(): Promise<void> {
  return invalidateResources('alerts', 'devices', 'homes');
}

/** Accepting selects the home of the shared device. */
export function useAcceptInvitation() {
  return useMutation({
    mutationFn: acceptInvitation,
    onSuccess: share => selectHome(share.homeId),
    onSettled: refetchAccess,
  });
}

export function useDeclineInvitation() {
  return useMutation({
    mutationFn: declineInvitation,
    onSettled: refetchAccess,
  });
}

export function useRedeemInvitationCode() {
  return useMutation({
    mutationFn: redeemInvitationCode,
    onSuccess: refetchAccess,
  });
}

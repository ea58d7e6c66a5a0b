import { useMutation, useQuery } from '@tanstack/react-query';

import { createShare, fetchShares, revokeShare } from '../networking/shares';
import { invalidateResources } from '../store/queryClient';

/** The members and pending invites of an owned device. */
export function useShares(deviceId: string) {
  return useQuery({
    queryKey: ['shares', deviceId],
    queryFn: () => fetchShares(deviceId),
  });
}

export function useCreateShare(deviceId: string) {
  return useMutation({
    mutationFn: (inviteeEmail: string) => createShare(deviceId, inviteeEmail),
    onSuccess: () => invalidateResources('shares'),
  });
}

export function useRevokeShare() {
  return useMutation({
    mutationFn: revokeShare,
    onSuccess: () => invalidateResources('shares', 'devices'),
  });
}

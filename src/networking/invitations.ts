import { callApi } from './client';

export function acceptInvitation(shareId: string) {
  const params = { path: { share_id: shareId } };
  return callApi(api => api.POST('/shares/{share_id}/accept', { params }));
}

export function declineInvitation(shareId: string) {
  const params = { path: { share_id: shareId } };
  return callApi(api => api.POST('/shares/{share_id}/decline', { params }));
}

export function redeemInvitationCode(code: string) {
  return callApi(api => api.POST('/shares/redeem', { body: { code } }));
}

import { callApi } from './client';

export function registerPushToken(pushToken: string) {
  return callApi(api => api.PUT('/me/push-token', { body: { pushToken } }));
}

export function acknowledgeNotification(notificationId: string) {
  return callApi(api =>
    api.POST('/notifications/{notification_id}/acknowledgement', {
      params: { path: { notification_id: notificationId } },
    }),
  );
}

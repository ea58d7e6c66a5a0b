import type { AlertType } from '../types/api';
import { callApi } from './client';

export function fetchAlertPage(type?: AlertType, cursor?: string) {
  return callApi(api =>
    api.GET('/alerts', { params: { query: { type, cursor } } }),
  );
}

export function fetchUnreadCount() {
  return callApi(api => api.GET('/alerts/unread-count'));
}

export function markAlertRead(alertId: string) {
  return callApi(api =>
    api.POST('/alerts/{alert_id}/read', {
      params: { path: { alert_id: alertId } },
    }),
  );
}

export function markAllAlertsRead() {
  return callApi(api => api.POST('/alerts/read'));
}

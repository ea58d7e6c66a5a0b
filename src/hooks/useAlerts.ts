import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '../components/common';
import {
  fetchAlertPage,
  fetchUnreadCount,
  markAlertRead,
  markAllAlertsRead,
} from '../networking/alerts';
import { ALERT_PAGES_KEY } from '../store/deviceCache';
import { invalidateResources } from '../store/queryClient';
import type { AlertType } from '../types/api';
import { PAGING_OPTIONS } from './paging';

/** The user's alerts, newest first; of one `type` if given. */
export function useAlerts(type?: AlertType) {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...ALERT_PAGES_KEY, type ?? 'all'],
    queryFn: ({ pageParam }) => fetchAlertPage(type, pageParam ?? undefined),
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function useUnreadAlertCount(): number {
  const { data } = useQuery({
    queryKey: ['alerts', 'unreadCount'],
    queryFn: fetchUnreadCount,
  });
  return data?.count ?? 0;
}

function refetchAlerts(): Promise<void> {
  return invalidateResources('alerts');
}

/** A failure is silent: the alert stays visibly unread. */
export function useMarkAlertRead() {
  return useMutation({ mutationFn: markAlertRead, onSuccess: refetchAlerts });
}

export function useMarkAllAlertsRead() {
  return useMutation({
    mutationFn: markAllAlertsRead,
    onSuccess: refetchAlerts,
    onError: ({ message }) =>
      showToast({ tone: 'poor', title: 'Couldn’t mark them read', message }),
  });
}

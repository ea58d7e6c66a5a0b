import type { Tone } from '../../../theme';
import type { Alert, AlertType, TemperatureUnit } from '../../../types/api';
import type { IconName } from '../../../types/icons';
import { formatDuration, formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';
import { formatMeasurement, formatMetricValue } from '../../../utils/metrics';

interface AlertTypePresentation {
  filterLabel: string;
  icon: IconName;
  tone: Tone;
  emptyTitle: string;
  emptyMessage: string;
}

interface AlertBadge {
  label: string;
  tone: Tone;
}

export const ALERT_TYPES: Record<AlertType, AlertTypePresentation> = {
  alarm: {
    filterLabel: 'Alarms',
    icon: 'alert-outline',
    tone: 'poor',
    emptyTitle: 'No alarms',
    emptyMessage: 'An alarm shows here when a reading crosses its limit.',
  },
  offline: {
    filterLabel: 'Offline',
    icon: 'wifi-off',
    tone: 'neutral',
    emptyTitle: 'No offline notices',
    emptyMessage: 'You’ll hear from us if a device stops reporting.',
  },
  consumable: {
    filterLabel: 'Filters',
    icon: 'air-filter',
    tone: 'moderate',
    emptyTitle: 'No filter warnings',
    emptyMessage: 'You’ll hear from us when a filter runs low.',
  },
  invite: {
    filterLabel: 'Invites',
    icon: 'account-plus-outline',
    tone: 'info',
    emptyTitle: 'No invitations',
    emptyMessage:
      'When someone shares a device with you, you can accept it here.',
  },
  outdoor: {
    filterLabel: 'Outdoor',
    icon: 'weather-hazy',
    tone: 'moderate',
    emptyTitle: 'No outdoor warnings',
    emptyMessage: 'You’ll hear from us when the air outside turns unhealthy.',
  },
};

const SHARE_BADGES: Record<
  NonNullable<Alert['share']>['status'],
  AlertBadge | null
> = {
  pending: null,
  accepted: { label: 'Accepted', tone: 'good' },
  declined: { label: 'Declined', tone: 'neutral' },
  revoked: { label: 'Withdrawn', tone: 'neutral' },
};

/**
 * Writes times and numbers in the phone's locale and the user's unit. A cleared
 * alarm's `value` is its peak.
 */
export function describeAlert(alert: Alert, unit: TemperatureUnit): string {
  const { type, metric, value, threshold, direction } = alert;
  if (alert.lastSeenAt) {
    return `Last seen ${formatTimestamp(alert.lastSeenAt, alert.createdAt)}`;
  }
  if (type !== 'alarm' || !metric || value === null || threshold === null) {
    return alert.message;
  }
  const measurement = formatMeasurement(metric, value, unit);
  if (alert.clearedAt) {
    const verb = direction === 'above' ? 'peaked at' : 'dropped to';
    return `${alert.deviceName} ${verb} ${measurement}`;
  }
  const limit = formatMetricValue(metric, threshold, unit);
  return `${measurement}, ${direction} the limit of ${limit}`;
}

export function getAlertBadge(alert: Alert, now: number): AlertBadge | null {
  const { type, share, createdAt, clearedAt } = alert;
  if (type === 'invite') {
    return share && SHARE_BADGES[share.status];
  }
  if (type === 'consumable') {
    return clearedAt ? { label: 'Replaced', tone: 'good' } : null;
  }
  if (type === 'offline') {
    return clearedAt ? { label: 'Back online', tone: 'good' } : null;
  }

  const endTime = clearedAt ? Date.parse(clearedAt) : now;
  const duration = formatDuration(endTime - Date.parse(createdAt));
  return clearedAt
    ? {
        label: duration ? `Cleared after ${duration}` : 'Cleared',
        tone: 'good',
      }
    : { label: joinDetails('Active', duration), tone: ALERT_TYPES[type].tone };
}

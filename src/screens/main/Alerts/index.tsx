import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  PillSelector,
  Screen,
  type ButtonProps,
  type Option,
} from '../../../components/common';
import { Timeline } from '../../../components/lists/Timeline';
import {
  useAlerts,
  useMarkAllAlertsRead,
  useUnreadAlertCount,
} from '../../../hooks/useAlerts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { AlertType } from '../../../types/api';
import { AlertCard } from './AlertCard';
import { ALERT_TYPES } from './alertText';
import { InvitationCodeSheet } from './InvitationCodeSheet';

const FILTER_OPTIONS: Option<AlertType | null>[] = [
  { value: null, label: 'All' },
  ...Object.entries(ALERT_TYPES).map(([type, { filterLabel }]) => ({
    value: type as AlertType,
    label: filterLabel,
  })),
];

const ALL_TYPES = {
  icon: 'bell-check-outline',
  emptyTitle: 'No alerts',
  emptyMessage:
    'Alarms, offline devices, low filters and invitations show here.',
} as const;

export function AlertsScreen() {
  const isOnline = useIsOnline();
  const [type, setType] = useState<AlertType | null>(null);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const query = useAlerts(type ?? undefined);
  const unreadCount = useUnreadAlertCount();
  const markAllRead = useMarkAllAlertsRead();

  const { icon, emptyTitle, emptyMessage } = type
    ? ALERT_TYPES[type]
    : ALL_TYPES;
  const showsInvitations = type === null || type === 'invite';
  const codeAction: ButtonProps = {
    label: 'Enter invitation code',
    icon: 'key-outline',
    variant: 'secondary',
    disabled: !isOnline,
    onPress: () => setIsCodeSheetOpen(true),
  };
  const showAllAction: ButtonProps = {
    label: 'Show all alerts',
    variant: 'secondary',
    onPress: () => setType(null),
  };

  return (
    <Screen
      testID="alerts-screen"
      scrollable={false}
      title="Alerts"
      action={
        unreadCount > 0 && (
          <Button
            compact
            variant="text"
            label="Mark all read"
            loading={markAllRead.isPending}
            disabled={!isOnline}
            onPress={() => markAllRead.mutate()}
            style={styles.markAllButton}
          />
        )
      }
      header={
        <PillSelector
          label="Alert type"
          options={FILTER_OPTIONS}
          value={type}
          onChange={setType}
        />
      }
    >
      <Timeline
        key={type}
        query={query}
        getTime={alert => alert.createdAt}
        renderItem={(alert, now) => <AlertCard alert={alert} now={now} />}
        emptyState={
          <EmptyState
            icon={icon}
            title={emptyTitle}
            message={emptyMessage}
            action={showsInvitations ? codeAction : showAllAction}
          />
        }
        footer={
          showsInvitations ? (
            <Button {...codeAction} variant="text" />
          ) : undefined
        }
      />
      {isCodeSheetOpen && (
        <InvitationCodeSheet onClose={() => setIsCodeSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ markAllButton: { paddingHorizontal: 0 } });

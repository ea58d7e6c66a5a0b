import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  IconTile,
  Row,
  Stack,
  StatusDot,
  Touchable,
  Typography,
} from '../../../components/common';
import { useMarkAlertRead } from '../../../hooks/useAlerts';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { spacing } from '../../../theme';
import type { Alert } from '../../../types/api';
import { formatTime } from '../../../utils/dates';
import { ALERT_TYPES, describeAlert, getAlertBadge } from './alertText';
import { InvitationButtons } from './InvitationButtons';

export const AlertCard = memo(function AlertCardContent({
  alert,
  now,
}: {
  alert: Alert;
  now: number;
}) {
  const navigation = useNavigation();
  const markRead = useMarkAlertRead();
  const { icon, tone } = ALERT_TYPES[alert.type];
  const detail = describeAlert(alert, useTemperatureUnit());
  const badge = getAlertBadge(alert, now);
  const time = formatTime(alert.createdAt);
  const spokenParts = [
    !alert.read && 'Unread',
    alert.title,
    detail,
    badge?.label,
    time,
  ];

  function openAlert(): void {
    const { id, read, type, share, deviceId, homeId } = alert;
    if (!read) {
      markRead.mutate(id);
    }
    if (deviceId && (type !== 'invite' || share?.status === 'accepted')) {
      navigation.navigate('DeviceDetail', { deviceId });
    } else if (homeId && type === 'outdoor') {
      navigation.navigate('Weather', { homeId });
    }
  }

  return (
    <Card testID="alert" style={styles.card}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={openAlert}
        style={styles.content}
      >
        <IconTile icon={icon} tone={alert.clearedAt ? 'neutral' : tone} />
        <Stack grow gap="none">
          <Row gap="sm" align="flex-start" justify="space-between">
            <Typography variant={alert.read ? 'label' : 'strong'}>
              {alert.title}
            </Typography>
            <Row gap="sm" style={styles.time}>
              <Typography variant="caption" color="secondary">
                {time}
              </Typography>
              {!alert.read && <StatusDot tone="good" />}
            </Row>
          </Row>
          <Typography variant="caption" color="secondary">
            {detail}
          </Typography>
          {badge && <Badge {...badge} style={styles.badge} />}
        </Stack>
      </Touchable>
      {alert.share?.status === 'pending' && (
        <InvitationButtons shareId={alert.share.id} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  time: { marginTop: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 6 },
});

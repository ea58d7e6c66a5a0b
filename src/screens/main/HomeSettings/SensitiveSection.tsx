import { useState } from 'react';

import {
  ConfirmSheet,
  ListRow,
  RowGroup,
  showToast,
  ToggleRow,
} from '../../../components/common';
import { showSaveFailure } from '../../../components/forms/showSaveFailure';
import { useDevices } from '../../../hooks/useDevices';
import {
  useLowerPm25Limits,
  useUpdateHome,
} from '../../../hooks/useHomeSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMetrics } from '../../../hooks/useMetrics';
import type { Home } from '../../../types/api';
import { formatCount } from '../../../utils/formatText';
import { formatMeasurement } from '../../../utils/metrics';

const formatPm25 = (value: number) =>
  formatMeasurement('pm25', value, 'celsius').replace(' ', '\u00A0');

function LowerLimitsSheet({
  homeId,
  limit,
  onClose,
}: {
  homeId: string;
  limit: string;
  onClose: () => void;
}) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useLowerPm25Limits();

  function showResult({ changedRuleCount }: { changedRuleCount: number }) {
    onClose();
    showToast({
      title:
        changedRuleCount > 0
          ? `${formatCount(changedRuleCount, 'limit')} lowered to ${limit}`
          : `No limit was above ${limit}`,
    });
  }

  return (
    <ConfirmSheet
      visible
      title="Lower PM2.5 alarm limits?"
      message={`In a sensitive household, the air is Poor above ${limit}. Every higher PM2.5 alarm limit in this home can be lowered to match.`}
      confirmLabel={`Lower to ${limit}`}
      cancelLabel="Keep my limits"
      error={error?.message}
      loading={isPending}
      disabled={!isOnline}
      onConfirm={() => mutate(homeId, { onSuccess: showResult })}
      onClose={onClose}
    />
  );
}

export function SensitiveSection({ home }: { home: Home }) {
  const isOnline = useIsOnline();
  const updateHome = useUpdateHome(home.id);
  const { data: devices = [] } = useDevices();
  const { data: metrics = [] } = useMetrics();
  const [isOfferingLimits, setIsOfferingLimits] = useState(false);

  const isOwner = home.role === 'owner';
  const bands = metrics.find(({ metric }) => metric === 'pm25')?.sensitiveBands;
  const hasPm25Device = devices.some(
    device => device.homeId === home.id && device.metrics.includes('pm25'),
  );
  const rowProps = {
    icon: 'heart-outline',
    title: 'Sensitive household',
    subtitle: bands
      ? `Stricter PM2.5 levels: Good up to ${formatPm25(bands.good.maximum)}, Moderate up to ${formatPm25(bands.moderate.maximum)}.`
      : 'Stricter PM2.5 levels.',
  } as const;

  function saveSensitive(sensitive: boolean): void {
    updateHome.mutate(
      { sensitive },
      {
        onSuccess: () => setIsOfferingLimits(sensitive),
        onError: showSaveFailure,
      },
    );
  }

  if (!isOwner) {
    return (
      <RowGroup>
        <ListRow {...rowProps} value={home.sensitive ? 'On' : 'Off'} />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ToggleRow
          {...rowProps}
          value={home.sensitive}
          pending={updateHome.isPending}
          disabled={!isOnline}
          onChange={saveSensitive}
        />
        {home.sensitive && hasPm25Device && (
          <ListRow
            icon="bell-ring-outline"
            title="Lower PM2.5 alarm limits"
            disabled={!isOnline}
            onPress={() => setIsOfferingLimits(true)}
          />
        )}
      </RowGroup>
      {isOfferingLimits && hasPm25Device && bands && (
        <LowerLimitsSheet
          homeId={home.id}
          limit={formatPm25(bands.moderate.maximum)}
          onClose={() => setIsOfferingLimits(false)}
        />
      )}
    </>
  );
}

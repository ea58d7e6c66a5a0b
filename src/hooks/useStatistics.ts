import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '../components/common';
import {
  fetchStatistics,
  shareReadings,
  type ReadingExport,
} from '../networking/statistics';
import { useServices } from '../services';
import type { Metric } from '../types/api';
import type { StatisticsRange } from '../types/statistics';
import { MINUTE_MS } from '../utils/dates';

/** Refetches each minute while the calling screen is focused. */
export function useStatistics(
  deviceId: string | undefined,
  metric: Metric,
  range: StatisticsRange,
) {
  return useQuery({
    queryKey: ['statistics', deviceId, metric, range],
    queryFn: deviceId
      ? () => fetchStatistics(deviceId, metric, range)
      : skipToken,
    subscribed: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
}

export function useExportReadings() {
  const { fileSharer } = useServices();
  return useMutation({
    mutationFn: (readingExport: ReadingExport) =>
      shareReadings(fileSharer, readingExport),
    onError: ({ message }) =>
      showToast({ tone: 'poor', title: 'Couldn’t export readings', message }),
  });
}

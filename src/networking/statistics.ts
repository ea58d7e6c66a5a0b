import dayjs from 'dayjs';

import type { FileSharer } from '../services';
import type { Device, Metric } from '../types/api';
import type { Statistics, StatisticsRange } from '../types/statistics';
import { createApiError, createNetworkError } from './ApiError';
import { callApi, getRequestTarget } from './client';

export interface ReadingExport {
  device: Pick<Device, 'id' | 'name'>;
  startsAt: string;
  endsAt: string;
}

export function fetchStatistics(
  deviceId: string,
  metric: Metric,
  range: StatisticsRange,
): Promise<Statistics> {
  return callApi(api =>
    api.GET('/devices/{device_id}/statistics', {
      params: { path: { device_id: deviceId }, query: { metric, range } },
    }),
  );
}

/** Downloads the readings as CSV and opens the share sheet for the file. */
export async function shareReadings(
  fileSharer: FileSharer,
  { device, startsAt, endsAt }: ReadingExport,
): Promise<void> {
  const { baseUrl, headers } = getRequestTarget();
  const query = new URLSearchParams({ from: startsAt, to: endsAt });
  const dates = [startsAt, endsAt].map(time =>
    dayjs(time).format('YYYY-MM-DD'),
  );

  const result = await fileSharer.downloadAndShare({
    url: `${baseUrl}/devices/${device.id}/export?${query}`,
    headers,
    fileName: `Airnook ${device.name} ${dates.join(' to ')}.csv`,
    mimeType: 'text/csv',
  });
  if (result.status === 'refused') {
    throw createApiError(result.httpStatus, result.responseBody);
  }
  if (result.status === 'unreachable') {
    throw createNetworkError();
  }
}

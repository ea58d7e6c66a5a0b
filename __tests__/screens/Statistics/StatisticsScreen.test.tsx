import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import * as chartGeometry from '../../../src/screens/main/Statistics/chartGeometry';
import {
  advanceTime,
  buildDevice,
  launchSignedInApp,
  pressControl,
  server,
  services,
} from '../../support';
import { buildStatistics } from './builders';

const STATISTICS_ROUTE = 'GET /devices/device-1/statistics';

async function openStatistics() {
  await launchSignedInApp();
  await pressControl('Statistics', 'tab');
}

beforeEach(() => server.on(STATISTICS_ROUTE, () => buildStatistics()));

test('dragging moves the tooltip without rebuilding the path', async () => {
  await openStatistics();
  const buildGeometry = jest.spyOn(chartGeometry, 'buildChartGeometry');
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 240 } },
  });
  await advanceTime();
  const drag = createGestureController('chart-drag');

  act(() => {
    drag.begin({ x: 10 });
    drag.activate({ x: 20 });
    drag.update({ x: 230 });
  });

  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/^15 µg/);
  expect(buildGeometry).toHaveBeenCalledTimes(1);
});

test('the VOC index has figures but no levels', async () => {
  server.devices = [buildDevice({ metrics: ['vocIndex'] })];
  server.on(STATISTICS_ROUTE, () =>
    buildStatistics({ metric: 'vocIndex', bands: null, goodPercent: null }),
  );

  await openStatistics();

  expect(screen.getByTestId('statistics-max')).toHaveTextContent('Max84');
  expect(screen.queryByText('Time in Good air')).toBeNull();
});

test('Export downloads the displayed period with the session token', async () => {
  await openStatistics();

  await pressControl('Export readings');

  const [{ url, headers }] = services.fileSharer.downloads;
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    from: '2027-01-09T00:00:00Z',
    to: '2027-01-10T00:00:00Z',
  });
  expect(headers.Authorization).toBe(
    `Bearer ${await services.tokenStorage.getToken()}`,
  );
});

test('a refused export shows the message of the server', async () => {
  services.fileSharer.result = {
    status: 'refused',
    httpStatus: 422,
    responseBody: '{"code":"invalid","message":"Choose a shorter period."}',
  };
  await openStatistics();

  await pressControl('Export readings');

  expect(screen.getByText('Choose a shorter period.')).toBeOnTheScreen();
});

test('offline, the figures stay and Export is disabled', async () => {
  await openStatistics();

  act(() => services.networkMonitor.setConnected(false));

  expect(screen.getByTestId('statistics-max')).toHaveTextContent(/84/);
  expect(screen.getByLabelText('Export readings')).toBeDisabled();
});

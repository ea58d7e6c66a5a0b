import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildDevice,
  buildReading,
  emitEvent,
  launchSignedInApp,
  server,
} from '../../support';

const DEVICE_COUNT = 50;
const mockRenderedIds = new Set<string>();

// Each Profiler reports any render of its subtree, also one that a parent causes.
function mockProfile(Component: any, getId: (props: any) => string) {
  const { Profiler } = require('react');
  return (props: object) => (
    <Profiler
      id={getId(props)}
      onRender={(id: string) => mockRenderedIds.add(id)}
    >
      <Component {...props} />
    </Profiler>
  );
}

jest.mock('../../../src/screens/main/Home/DeviceCard', () => ({
  DeviceCard: mockProfile(
    jest.requireActual('../../../src/screens/main/Home/DeviceCard').DeviceCard,
    props => props.deviceId,
  ),
}));
jest.mock('../../../src/screens/main/Home/SummaryCard', () => ({
  SummaryCard: mockProfile(
    jest.requireActual('../../../src/screens/main/Home/SummaryCard')
      .SummaryCard,
    () => 'summary',
  ),
}));

async function emitReading(reading: Parameters<typeof buildReading>[0]) {
  server.devices[3] = {
    ...server.devices[3],
    latestReadings: [buildReading(reading)],
  };
  await emitEvent('deviceStatus', server.devices[3]);
}

beforeEach(async () => {
  server.devices = Array.from({ length: DEVICE_COUNT }, (_, index) =>
    buildDevice({ id: `device-${index}`, name: `Room ${index}` }),
  );
  await launchSignedInApp();
  await advanceTime(2000);
  mockRenderedIds.clear();
});

test('a reading re-renders only the card of its device', async () => {
  await emitReading({ value: 14 });

  expect([...mockRenderedIds]).toEqual(['device-3']);
});

test('a reading within its level causes no request', async () => {
  const requestCount = server.requests.length;

  await emitReading({ value: 14 });

  expect(server.requests).toHaveLength(requestCount);
});

test('a reading that changes the summary re-renders it and that card only', async () => {
  server.summary = { ...server.summary, level: 'poor' };

  await emitReading({ value: 90, level: 'poor' });

  expect([...mockRenderedIds]).toEqual(['device-3', 'summary']);
});

test('the list mounts only a part of the cards', () => {
  expect(screen.getAllByTestId('device-card').length).toBeLessThan(
    DEVICE_COUNT,
  );
});

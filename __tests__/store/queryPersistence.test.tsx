import { act, screen } from '@testing-library/react-native';

import { CACHE_MAX_AGE_MS, queryClient } from '../../src/store/queryClient';
import {
  CACHE_STORAGE_KEY,
  MAX_CACHE_LENGTH,
  persistQueries,
  RESPONSE_WRITE_DELAY_MS,
  restoreQueries,
} from '../../src/store/queryPersistence';
import { HOUR_MS } from '../../src/utils/dates';
import {
  advanceTime,
  buildDevice,
  buildReading,
  emitEvent,
  killApp,
  launchApp,
  launchSignedInApp,
  pressControl,
  server,
  services,
  setAppFocused,
} from '../support';

const readStoredCache = () =>
  services.keyValueStorage.getItem(CACHE_STORAGE_KEY) ?? '';

function emitReading(value: number) {
  return emitEvent(
    'deviceStatus',
    buildDevice({ latestReadings: [buildReading({ value })] }),
  );
}

describe('with a cached home', () => {
  beforeEach(async () => {
    await launchSignedInApp();
    await advanceTime(2 * RESPONSE_WRITE_DELAY_MS);
  });

  test('a cold start shows Home before any response', async () => {
    killApp();
    server.state = 'silent';

    await launchApp();

    expect(
      screen.getByRole('button', { name: /^Bedroom.*12 µg/ }),
    ).toBeOnTheScreen();
  });

  test('a cold start does not present an old summary as live', async () => {
    killApp();
    jest.setSystemTime(Date.now() + HOUR_MS);
    server.state = 'silent';

    await launchApp();

    expect(screen.getByTestId('summary')).toHaveTextContent(/As of/);
  });

  test('a device opens offline although only Home was cached', async () => {
    killApp();
    services.networkMonitor.setConnected(false);
    server.state = 'down';
    await launchApp();

    await pressControl(/^Bedroom/);

    expect(screen.getByRole('switch', { name: 'Power' })).toBeDisabled();
  });

  test('Alerts opens offline although it was not opened before', async () => {
    act(() => services.networkMonitor.setConnected(false));

    await pressControl('Alerts', 'tab');

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  test('readings do not rewrite the cache', async () => {
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

    for (let value = 13; value < 23; value++) {
      await emitReading(value);
    }

    expect(setItem).not.toHaveBeenCalled();
  });

  test('the latest reading is written when the app goes to the background', async () => {
    await emitReading(17);

    await setAppFocused(false);

    expect(readStoredCache()).toContain('"value":17');
  });
});

test('a damaged cache is ignored', async () => {
  services.keyValueStorage.setItem(CACHE_STORAGE_KEY, '[{"queryKey":');

  await launchSignedInApp();

  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
});

describe('bounds', () => {
  let stopPersisting: () => void;

  beforeEach(() => {
    stopPersisting = persistQueries(services.keyValueStorage);
  });
  afterEach(() => stopPersisting());

  async function cacheResponse(queryKey: string[], data: unknown) {
    await queryClient.fetchQuery({ queryKey, queryFn: async () => data });
    jest.advanceTimersByTime(RESPONSE_WRITE_DELAY_MS);
  }

  async function overfillCache() {
    for (let index = 0; index < 8; index++) {
      await cacheResponse(
        ['statistics', `${index}`],
        'x'.repeat(MAX_CACHE_LENGTH / 4),
      );
    }
  }

  function reloadCache() {
    queryClient.clear();
    restoreQueries(services.keyValueStorage);
  }

  test('the stored cache stays within its length', async () => {
    await overfillCache();

    expect(readStoredCache().length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  });

  test('a full cache keeps Home and the newest responses', async () => {
    await cacheResponse(
      ['overview', 'home-1'],
      'x'.repeat(MAX_CACHE_LENGTH / 2),
    );
    await overfillCache();

    reloadCache();

    expect(queryClient.getQueriesData({}).map(([key]) => key)).toEqual([
      ['overview', 'home-1'],
      ['statistics', '7'],
    ]);
  });

  test('only the first page of a paged list is stored', async () => {
    await cacheResponse(['alerts'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    reloadCache();

    expect(queryClient.getQueryData(['alerts'])).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  test('a response beyond the maximum age is not stored again', async () => {
    await cacheResponse(['weather'], 'old forecast');
    jest.setSystemTime(Date.now() + CACHE_MAX_AGE_MS);

    await cacheResponse(['homes'], []);

    expect(readStoredCache()).not.toContain('old forecast');
  });
});

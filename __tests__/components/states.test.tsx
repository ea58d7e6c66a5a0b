import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  CrashBoundary,
  QueryContent,
  Screen,
  showToast,
  ToastHost,
  Typography,
} from '../../src/components/common';

beforeEach(() => onlineManager.setOnline(true));
afterEach(() => jest.restoreAllMocks());

describe('QueryContent', () => {
  function renderQuery({ data, error }: { data?: string; error?: Error }) {
    const refetch = jest.fn();
    render(
      <QueryContent query={{ data, error: error ?? null, refetch }}>
        {text => <Typography>{text}</Typography>}
      </QueryContent>,
    );
    return refetch;
  }

  test('shows a skeleton before the first response', () => {
    renderQuery({});

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('keeps cached data after a failed refetch', () => {
    renderQuery({ data: 'Bedroom', error: new Error('Try later') });

    expect(screen.getByText('Bedroom')).toBeOnTheScreen();
  });

  test('shows the message of an error', () => {
    renderQuery({ error: new Error('Try later') });

    expect(screen.getByText('Try later')).toBeOnTheScreen();
  });

  test('refetches on Retry', () => {
    const refetch = renderQuery({ error: new Error('Try later') });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalled();
  });

  test('explains the missing data when offline without a cache', () => {
    onlineManager.setOnline(false);

    renderQuery({});

    expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});

test('Screen shows the banner when the connection is lost', () => {
  render(<Screen title="Home">{null}</Screen>);

  act(() => onlineManager.setOnline(false));

  expect(
    screen.getByText('Offline – showing last known data'),
  ).toBeOnTheScreen();
});

test('showToast displays its title in the host', () => {
  render(<ToastHost />);

  act(() => showToast({ title: 'Saved' }));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('CrashBoundary renders its children again on Retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Child() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Typography>Recovered</Typography>;
  }
  render(
    <CrashBoundary>
      <Child />
    </CrashBoundary>,
  );
  isBroken = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

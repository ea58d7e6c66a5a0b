import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAlert,
  buildHome,
  createErrorResponse,
  launchSignedInApp,
  pressControl,
  server,
} from '../../support';

const INVITE = buildAlert({
  type: 'invite',
  title: 'Invitation from Sam',
  share: { id: 'share-1', status: 'pending' },
});

async function openAlerts() {
  await launchSignedInApp();
  await pressControl(/^Alerts/, 'tab');
}

test('loads the next page at the end of the list', async () => {
  server.on('GET /alerts', ({ url }) =>
    url.searchParams.get('cursor') === 'next'
      ? {
          items: [buildAlert({ id: 'alert-2', title: 'Older' })],
          nextCursor: null,
        }
      : { items: [buildAlert()], nextCursor: 'next' },
  );
  await openAlerts();

  fireEvent(screen.getByTestId('alert'), 'endReached');
  await advanceTime();

  expect(screen.getByText('Older')).toBeOnTheScreen();
});

test('requests the type of the selected filter', async () => {
  await openAlerts();

  await pressControl('Filters', 'radio');

  const request = server.getRequests('GET /alerts').pop();
  expect(request?.url.searchParams.get('type')).toBe('consumable');
});

test('shows the server’s message when the list fails', async () => {
  server.on('GET /alerts', () =>
    createErrorResponse(400, { code: 'bad', message: 'Try later.' }),
  );

  await openAlerts();

  expect(screen.getByText('Try later.')).toBeOnTheScreen();
});

test('accepting an invitation switches to the shared home', async () => {
  server.alerts = [INVITE];
  server.on('POST /shares/share-1/accept', () => {
    server.homes.push(
      buildHome({ id: 'home-2', name: 'Office', role: 'member' }),
    );
    return { homeId: 'home-2' };
  });
  await openAlerts();

  await pressControl('Accept');

  expect(
    screen.getByRole('button', { name: 'Office, switch home' }),
  ).toBeOnTheScreen();
});

test('declining an invitation replaces its buttons', async () => {
  server.alerts = [INVITE];
  server.on('POST /shares/share-1/decline', () => {
    server.alerts = [
      { ...INVITE, share: { id: 'share-1', status: 'declined' } },
    ];
  });
  await openAlerts();

  await pressControl('Decline');

  expect(screen.getByText('Declined')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

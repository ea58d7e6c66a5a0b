import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildHome,
  createErrorResponse,
  launchSignedInApp,
  pressControl,
  server,
  typeText,
} from '../support';

const RESPONSE_DELAY_MS = 3000;
const DEVICE_CARD = /^Bedroom/;

const FORMS = [
  {
    title: 'Add device',
    tab: 'Home',
    buttons: ['Add a device'],
    fields: { 'Serial number': 'AP1-0042', Name: 'Study 🌿' },
    saveLabel: 'Add device',
    route: 'POST /devices/claim',
  },
  {
    title: 'Rename or move',
    tab: 'Home',
    buttons: [DEVICE_CARD, 'Device options', 'Rename or move'],
    fields: { Name: 'Study' },
    saveLabel: 'Save',
    route: 'PATCH /devices/device-1',
  },
  {
    title: 'Home location',
    tab: 'Home',
    buttons: [/^Set home location/],
    fields: { Latitude: '51,5', Longitude: '−0,1' },
    saveLabel: 'Save location',
    route: 'PATCH /homes/home-1',
  },
  {
    title: 'Profile',
    tab: 'Me',
    buttons: ['Edit profile'],
    fields: { Name: 'Jo' },
    saveLabel: 'Save',
    route: 'PATCH /me',
  },
  {
    title: 'Change password',
    tab: 'Me',
    buttons: ['Account and security'],
    fields: {
      'Current password': 'the old one',
      'New password': 'the new one',
    },
    saveLabel: 'Change password',
    route: 'PUT /me/password',
  },
  {
    title: 'New group',
    tab: 'Me',
    buttons: [/^Groups/, 'Create a group'],
    fields: { Name: 'Upstairs' },
    saveLabel: 'Save',
    route: 'POST /groups',
  },
];

function respondLate(route: string, response: unknown) {
  server.on(
    route,
    () =>
      new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, response)),
  );
}

describe.each(FORMS)('$title', ({ tab, buttons, fields, saveLabel, route }) => {
  beforeEach(async () => {
    await launchSignedInApp();
    await pressControl(tab, 'tab');
    for (const button of buttons) {
      await pressControl(button);
    }
    Object.entries(fields).forEach(([label, text]) => typeText(label, text));
  });

  test('sends one request for a double tap', async () => {
    server.state = 'silent';

    const saveButton = screen.getByRole('button', { name: saveLabel });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(server.getRequests(route)).toHaveLength(1);
  });

  test('asks before Back discards the changes', async () => {
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the typed text when the network fails in mid-request', async () => {
    server.state = 'down';

    await pressControl(saveLabel);

    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    Object.entries(fields).forEach(([label, text]) =>
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text),
    );
  });

  test('shows a 429 in plain words', async () => {
    const headers = { 'Retry-After': '90' };
    server.on(route, () => new Response('', { status: 429, headers }));

    await pressControl(saveLabel);

    expect(
      screen.getByText('Too many attempts. Try again in 2 minutes.'),
    ).toBeOnTheScreen();
  });
});

describe('after the user has left during a save', () => {
  async function leaveWhileSaving() {
    await launchSignedInApp();
    await pressControl(/^Set home location/);
    typeText('Latitude', '51.5');
    typeText('Longitude', '0');
    await pressControl('Save location');
    await pressControl('Back');
    await pressControl(DEVICE_CARD);
  }

  test('a success does not close the current screen', async () => {
    respondLate('PATCH /homes/home-1', buildHome());
    await leaveWhileSaving();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText('Location saved')).toBeOnTheScreen();
    expect(screen.getByTestId('device-screen')).toBeOnTheScreen();
  });

  test('a failure shows as a toast', async () => {
    const body = { code: 'server_error', message: 'Something went wrong.' };
    respondLate('PATCH /homes/home-1', createErrorResponse(500, body));
    await leaveWhileSaving();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText(body.message)).toBeOnTheScreen();
  });
});

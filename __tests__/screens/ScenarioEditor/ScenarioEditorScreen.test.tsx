import { screen } from '@testing-library/react-native';

import {
  emitEvent,
  launchSignedInApp,
  pressControl,
  server,
  typeText,
} from '../../support';
import { buildRun, buildScenario } from '../../support/householdBuilders';

async function openEditor(controlName: string | RegExp) {
  await launchSignedInApp();
  await pressControl('Me', 'tab');
  await pressControl(/^Scenarios/);
  await pressControl(controlName);
}

beforeEach(() => {
  server.on('GET /scenarios', () => [buildScenario()]);
});

test('a template keeps a name that was already typed', async () => {
  await openEditor('New scenario');
  typeText('Name', 'Holiday');

  await pressControl(/^Away/);

  expect(screen.getByText('Turn off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Holiday');
});

test('asks before discarding an applied template', async () => {
  await openEditor('New scenario');
  await pressControl(/^Away/);

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('saves a changed scenario before running it', async () => {
  server.on('PUT /scenarios/*', ({ body }) => buildScenario(body));
  server.on('POST /scenarios/*/runs', () => buildRun());
  await openEditor(/^Sleep, /);
  typeText('Name', 'Nap');

  await pressControl('Save and run');

  const routes = server.requests.map(({ route }) => route);
  expect(routes.filter(route => route.includes('scenario-1'))).toEqual([
    'PUT /scenarios/scenario-1',
    'POST /scenarios/scenario-1/runs',
  ]);
});

test('keeps the changes when the network fails in mid-request', async () => {
  await openEditor(/^Sleep, /);
  typeText('Name', 'Nap');
  server.state = 'down';

  await pressControl('Save');

  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nap');
});

test('says so when another phone deletes the open scenario', async () => {
  await openEditor(/^Sleep, /);
  server.on('GET /scenarios', () => []);

  await emitEvent('resourcesChanged', { resources: ['scenarios'] });

  expect(screen.getByText('This scenario has been deleted')).toBeOnTheScreen();
});

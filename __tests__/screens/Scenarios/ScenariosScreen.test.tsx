import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildHome,
  createErrorResponse,
  emitEvent,
  launchSignedInApp,
  pressControl,
  server,
  services,
} from '../../support';
import {
  buildRun,
  buildRunResult,
  buildScenario,
} from '../../support/householdBuilders';

const RUN_ROUTE = 'POST /scenarios/scenario-1/runs';
const POLL_DELAY_MS = 2500;

async function openScenarios() {
  await launchSignedInApp();
  await pressControl('Me', 'tab');
  await pressControl(/^Scenarios/);
}

beforeEach(() => {
  server.on('GET /scenarios', () => [buildScenario()]);
});

describe('a run in progress', () => {
  const results = [buildRunResult('Bedroom', 'done')];

  beforeEach(async () => {
    server.on(RUN_ROUTE, () => buildRun({ status: 'running' }));
    await openScenarios();
    await pressControl('Run Sleep now');
  });

  // Runs are tracked outside the screens, so each test must end its run.
  afterEach(() => emitEvent('scenarioRun', buildRun()));

  test('shows how many actions have ended', async () => {
    await emitEvent('scenarioRun', buildRun({ status: 'running', results }));

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('is not started again by another press', async () => {
    await pressControl('Run Sleep now');

    expect(server.getRequests(RUN_ROUTE)).toHaveLength(1);
  });

  test('gets its result by polling if the socket event is lost', async () => {
    server.on('GET /scenario-runs/run-1', () => buildRun({ results }));

    await advanceTime(POLL_DELAY_MS);

    expect(screen.getByText('Sleep: done')).toBeOnTheScreen();
  });

  test('is reported as started if the network fails', async () => {
    server.state = 'down';

    await advanceTime(POLL_DELAY_MS);

    expect(screen.getByText('Sleep has started')).toBeOnTheScreen();
  });
});

test('shows the server’s refusal to enable a scenario, and reverts', async () => {
  server.on('GET /scenarios', () => [buildScenario({ enabled: false })]);
  server.on('PATCH /scenarios/*', () =>
    createErrorResponse(409, { code: 'conflict', message: 'Edit it first.' }),
  );
  await openScenarios();

  await pressControl('Enable Sleep', 'switch');

  expect(screen.getByText('Edit it first.')).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Enable Sleep' }),
  ).not.toBeChecked();
});

test('disables running while offline', async () => {
  await openScenarios();

  act(() => services.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: 'Run Sleep now' })).toBeDisabled();
});

test('loads the list on Retry after an error', async () => {
  server.on('GET /scenarios', () =>
    createErrorResponse(400, { code: 'refused', message: 'Not now.' }),
  );
  await openScenarios();
  server.on('GET /scenarios', () => [buildScenario()]);

  await pressControl('Retry');

  expect(screen.getByText('When you tap it')).toBeOnTheScreen();
});

test('explains that a user with only a shared home has no scenarios', async () => {
  server.homes = [buildHome({ role: 'member' })];

  await openScenarios();

  expect(screen.getByText('No home of your own yet')).toBeOnTheScreen();
});

test('lists the scenarios of the chosen home only', async () => {
  server.homes = [buildHome(), buildHome({ id: 'home-2', name: 'Cabin' })];
  await openScenarios();

  await pressControl('Cabin', 'radio');

  expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
});

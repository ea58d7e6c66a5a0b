import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { isPortFree, waitUntilHealthy } from './readiness';
import {
  PROJECT_DIRECTORY,
  runServerCommand,
  SERVER_DIRECTORY,
} from './serverCommand';
import { getLocalUrl, readStackSettings, toEnvironment } from './settings';

const SERVER_PROCESSES = ['web', 'ingest', 'worker', 'simulator'];
const PREPARE_FLAGS = ['reset', 'no-demo'] as const;
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel warn';

const { values: flags } = parseArgs({
  options: {
    reset: { type: 'boolean' },
    'no-demo': { type: 'boolean' },
    'no-metro': { type: 'boolean' },
    'static-preview': { type: 'boolean' },
  },
});
const settings = readStackSettings();
const environment = toEnvironment(settings);
const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);

async function exitIfPortInUse(port: number, variable: string): Promise<void> {
  if (!(await isPortFree(port))) {
    console.error(`Port ${port} is in use. Free it, or set ${variable}.`);
    process.exit(1);
  }
}

function listCommands(): ConcurrentlyCommandInput[] {
  const serverCommands = SERVER_PROCESSES.map(name => ({
    name,
    command: `poetry run python -m dev ${name}`,
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PYTHONUNBUFFERED: '1' },
  }));
  const previewCommand = {
    name: 'preview',
    command: flags['static-preview']
      ? `vite build ${VITE_OPTIONS} --mode development && vite preview ${VITE_OPTIONS}`
      : `vite ${VITE_OPTIONS}`,
    // A development build keeps React's warnings, which fail a test.
    env: { ...environment, NODE_ENV: 'development' },
  };
  const metroCommand = {
    name: 'metro',
    command: `react-native start --no-interactive --port ${metroPort}`,
  };
  return [
    ...serverCommands,
    previewCommand,
    ...(flags['no-metro'] ? [] : [metroCommand]),
  ];
}

/** Forwards the processes' output until Ctrl-C, and drops their shutdown logs. */
function createOutputStream(): PassThrough {
  const stream = new PassThrough();
  stream.pipe(process.stdout);
  process.once('SIGINT', () => stream.unpipe().resume());
  return stream;
}

async function printAddressesWhenReady(): Promise<void> {
  const serverUrl = getLocalUrl(settings.serverPort);
  const previewUrl = getLocalUrl(settings.previewPort);
  await waitUntilHealthy(`${serverUrl}/health`);
  await waitUntilHealthy(previewUrl);

  const lines = [`Preview:    ${previewUrl}`, `API:        ${serverUrl}`];
  if (!flags['no-demo']) {
    const response = await fetch(`${serverUrl}/dev/demo-login`);
    const { email, password } = await response.json();
    lines.push(`Demo login: ${email} / ${password}`);
  }
  console.log(`\nAirnook is ready. Ctrl-C stops it.\n${lines.join('\n')}\n`);
}

async function runStack(): Promise<void> {
  await exitIfPortInUse(settings.serverPort, 'PORT');
  await exitIfPortInUse(settings.previewPort, 'PREVIEW_PORT');
  if (!flags['no-metro']) {
    await exitIfPortInUse(metroPort, 'RCT_METRO_PORT');
  }

  const prepareFlags = PREPARE_FLAGS.filter(flag => flags[flag]);
  runServerCommand(
    ['prepare', ...prepareFlags.map(flag => `--${flag}`)],
    environment,
  );

  const { result } = concurrently(listCommands(), {
    cwd: PROJECT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    outputStream: createOutputStream(),
    padPrefix: true,
    prefixColors: ['auto'],
  });
  result.catch(() => {
    process.exitCode = 1;
  });

  await printAddressesWhenReady();
}

runStack();

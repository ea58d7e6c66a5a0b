import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Runs `python -m dev` to completion. On failure, exits with its exit code. */
export function runServerCommand(
  commandArguments: string[],
  environment: Record<string, string>,
  workingDirectory = SERVER_DIRECTORY,
): void {
  const poetryArguments = ['--project', SERVER_DIRECTORY, 'run'];
  const { error, status } = spawnSync(
    'poetry',
    [...poetryArguments, 'python', '-m', 'dev', ...commandArguments],
    {
      cwd: workingDirectory,
      env: { ...process.env, ...environment, PYTHONPATH: SERVER_DIRECTORY },
      stdio: 'inherit',
    },
  );
  if (error) {
    console.error(
      `Cannot run poetry (${error.message}). Install Poetry 2, then run "poetry -C server install".`,
    );
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

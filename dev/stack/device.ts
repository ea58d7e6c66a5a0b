import { runServerCommand } from './serverCommand';
import { readStackSettings, toEnvironment } from './settings';

// npm sets INIT_CWD to the caller's directory, the base of relative paths.
runServerCommand(
  ['device', ...process.argv.slice(2)],
  toEnvironment(readStackSettings()),
  process.env.INIT_CWD,
);

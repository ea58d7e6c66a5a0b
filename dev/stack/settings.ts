const DEFAULT_DATABASE_SERVER_URL = 'postgresql:///';
const DEFAULT_REDIS_URL = 'redis://localhost:6379/0';

const BASE_PORTS = {
  dev: { server: 8000, preview: 5173 },
  e2e: { server: 8100, preview: 5273 },
  screenshots: { server: 8200, preview: 5373 },
};

export type StackName = keyof typeof BASE_PORTS;

export interface StackSettings {
  databaseUrl: string;
  redisUrl: string;
  redisKeyPrefix: string;
  serverPort: number;
  previewPort: number;
}

/** Derives ports and storage that no other name or `STACK_INDEX` shares. */
export function createStackSettings(name: StackName): StackSettings {
  const { DATABASE_URL, REDIS_URL, STACK_INDEX } = process.env;
  const index = Number(STACK_INDEX ?? 0);
  const identifier = index ? `airnook_${name}_${index}` : `airnook_${name}`;
  const databaseUrl = new URL(DATABASE_URL ?? DEFAULT_DATABASE_SERVER_URL);
  databaseUrl.pathname = identifier;
  return {
    databaseUrl: databaseUrl.href,
    redisUrl: REDIS_URL ?? DEFAULT_REDIS_URL,
    redisKeyPrefix: `${identifier}:`,
    serverPort: BASE_PORTS[name].server + index,
    previewPort: BASE_PORTS[name].preview + index,
  };
}

/** Reads each setting from the environment, with the dev stack's as default. */
export function readStackSettings(): StackSettings {
  const { DATABASE_URL, REDIS_KEY_PREFIX, PORT, PREVIEW_PORT } = process.env;
  const defaults = createStackSettings('dev');
  return {
    databaseUrl: DATABASE_URL ?? defaults.databaseUrl,
    redisUrl: defaults.redisUrl,
    redisKeyPrefix: REDIS_KEY_PREFIX ?? defaults.redisKeyPrefix,
    serverPort: Number(PORT ?? defaults.serverPort),
    previewPort: Number(PREVIEW_PORT ?? defaults.previewPort),
  };
}

export function toEnvironment(settings: StackSettings): Record<string, string> {
  return {
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    REDIS_KEY_PREFIX: settings.redisKeyPrefix,
    PORT: String(settings.serverPort),
    PREVIEW_PORT: String(settings.previewPort),
  };
}

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

import { randomUUID } from 'node:crypto';
import type { APIRequestContext, Page } from '@playwright/test';

import { TOKEN_KEY } from '../../dev/standIns/storage';
import { ApiClient } from './ApiClient';

export interface Credentials {
  email: string;
  password: string;
}

export interface Account extends Credentials {
  token: string;
  /** The id of the account's first home. */
  homeId: string;
  api: ApiClient;
}

export async function authenticateAccount(
  request: APIRequestContext,
  path: '/auth/signup' | '/auth/login',
  body: Credentials,
): Promise<Account> {
  const { token } = await new ApiClient(request).post(path, body);
  const api = new ApiClient(request, token);
  const [home] = await api.get('/homes');
  return { ...body, token, homeId: home.id, api };
}

export function createCredentials(): Credentials {
  return {
    email: `user-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse battery',
  };
}

/** Starts the app in `page` with the account's token already stored. */
export async function openSignedIn(
  page: Page,
  account: Account,
): Promise<void> {
  // A static file of the same origin gives access to storage without the app.
  await page.goto('/icon.svg');
  await page.evaluate(
    ([key, token]) => {
      localStorage.clear();
      localStorage.setItem(key, token);
    },
    [TOKEN_KEY, account.token],
  );
  await page.goto('/');
}

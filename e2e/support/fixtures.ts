import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import {
  authenticateAccount,
  createCredentials,
  openSignedIn,
  type Account,
  type Credentials,
} from './accounts';
import { ApiClient } from './ApiClient';
import { FakeDeviceCloud } from './FakeDeviceCloud';
import { monitorContext } from './monitorContext';

type SignUpFields = Partial<Credentials> & { displayName?: string };

interface Fixtures {
  /** Console errors and warnings. Any that remain fail the test. */
  consoleProblems: string[];
  /** A client without a token, for the routes under `/dev`. */
  devApi: ApiClient;
  deviceCloud: FakeDeviceCloud;
  createAccount(fields?: SignUpFields): Promise<Account>;
  /** A new account with one empty home. */
  account: Account;
  /** Opens the app in `page`, signed in. Arrange data before the call. */
  openApp(account: Account): Promise<void>;
  /** Opens the app, signed in, in a page with storage of its own. */
  openSecondPhone(account: Account): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      await monitorContext(context, problems);
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  devApi: async ({ request }, provide) => {
    await provide(new ApiClient(request));
  },

  deviceCloud: async ({ devApi }, provide) => {
    await provide(new FakeDeviceCloud(devApi));
  },

  createAccount: async ({ request, timezoneId }, provide) => {
    await provide(fields => {
      const body = { ...createCredentials(), timeZone: timezoneId, ...fields };
      return authenticateAccount(request, '/auth/signup', body);
    });
  },

  account: async ({ createAccount }, provide) => {
    await provide(await createAccount({ displayName: 'Alex' }));
  },

  openApp: async ({ page }, provide) => {
    await provide(account => openSignedIn(page, account));
  },

  openSecondPhone: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      await monitorContext(context, consoleProblems);
      const page = await context.newPage();
      await openSignedIn(page, account);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
export type { Account };

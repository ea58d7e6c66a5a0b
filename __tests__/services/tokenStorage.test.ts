import { getGenericPassword } from 'react-native-keychain';

import { createTokenStorage } from '../../src/services/native/tokenStorage';

jest.mock('react-native-keychain', () => {
  let entry: object | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => entry),
    async setGenericPassword(username: string, password: string) {
      entry = { username, password };
    },
    async resetGenericPassword() {
      entry = false;
    },
  };
});

const storage = createTokenStorage('installation-1');

beforeEach(() => storage.setToken('token-1'));

test('returns the stored token', async () => {
  expect(await storage.getToken()).toBe('token-1');
});

test('returns null after the token is removed', async () => {
  await storage.removeToken();

  expect(await storage.getToken()).toBeNull();
});

test('ignores the token of a previous installation', async () => {
  expect(await createTokenStorage('installation-2').getToken()).toBeNull();
});

test('returns null when the entry cannot be decrypted', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Bad key'));

  expect(await storage.getToken()).toBeNull();
});

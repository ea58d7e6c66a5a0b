import { createFakeServices } from '../../dev/standIns';
import {
  connectSettingsStorage,
  updateSettings,
  useSettingsStore,
} from '../../src/store/settingsStore';

const createStorage = () => createFakeServices().keyValueStorage;

test('the appearance follows the system until the user chooses', () => {
  connectSettingsStorage(createStorage());

  expect(useSettingsStore.getState().appearance).toBe('system');
});

test('a changed setting is restored from its storage', () => {
  const storage = createStorage();
  connectSettingsStorage(storage);
  updateSettings({ appearance: 'dark' });
  connectSettingsStorage(createStorage());

  connectSettingsStorage(storage);

  expect(useSettingsStore.getState().appearance).toBe('dark');
});

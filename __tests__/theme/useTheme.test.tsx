import { act, renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { updateSettings } from '../../src/store/settingsStore';
import { followSystemScheme } from '../../src/store/systemSchemeStore';
import { useTheme } from '../../src/theme';

function switchPhoneToDark() {
  const [listener] = jest.mocked(Appearance.addChangeListener).mock.lastCall!;
  act(() => listener({ colorScheme: 'dark' }));
}

beforeEach(() => {
  jest.spyOn(Appearance, 'addChangeListener');
  followSystemScheme();
});

test('follows the phone’s colour scheme', () => {
  updateSettings({ appearance: 'system' });
  const { result } = renderHook(useTheme);

  switchPhoneToDark();

  expect(result.current.isDark).toBe(true);
});

test('keeps the appearance that the user chose', () => {
  updateSettings({ appearance: 'light' });
  const { result } = renderHook(useTheme);

  switchPhoneToDark();

  expect(result.current.isDark).toBe(false);
});

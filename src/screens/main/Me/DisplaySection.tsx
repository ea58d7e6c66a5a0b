import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ListRow,
  OptionSheet,
  RowGroup,
  SectionHeading,
  SegmentedControl,
  type Option,
} from '../../../components/common';
import { useUserPreference } from '../../../hooks/useAccount';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  updateSettings,
  useSettingsStore,
  type AppearanceSetting,
} from '../../../store/settingsStore';
import { spacing } from '../../../theme';
import type { TemperatureUnit, User } from '../../../types/api';
import { TEMPERATURE_SYMBOLS } from '../../../utils/units';

const UNIT_OPTIONS: Option<TemperatureUnit>[] = [
  { value: 'celsius', label: TEMPERATURE_SYMBOLS.celsius },
  { value: 'fahrenheit', label: TEMPERATURE_SYMBOLS.fahrenheit },
];

const COLOR_SCHEME_CHOICES: Option<AppearanceSetting>[] = [
  {
    value: 'system',
    label: 'System',
    description: 'Follows your phone',
    icon: 'cellphone',
  },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function DisplaySection({ user }: { user: User }) {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const [unit, saveUnit] = useUserPreference(user, 'temperatureUnit');
  const appearance = useSettingsStore(settings => settings.appearance);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
  const appearanceLabel = COLOR_SCHEME_CHOICES.find(
    ({ value }) => value === appearance,
  )?.label;

  return (
    <>
      <SectionHeading title="Display" />
      <RowGroup>
        <ListRow
          icon="thermometer"
          title={isNarrow ? 'Unit' : 'Temperature'}
          trailing={
            <View style={styles.unitControl}>
              <SegmentedControl
                label="Temperature unit"
                options={UNIT_OPTIONS}
                value={unit}
                disabled={!isOnline}
                onChange={saveUnit}
              />
            </View>
          }
        />
        <ListRow
          icon="theme-light-dark"
          title="Appearance"
          subtitle={isNarrow ? appearanceLabel : undefined}
          value={isNarrow ? undefined : appearanceLabel}
          onPress={() => setIsChoosingAppearance(true)}
        />
      </RowGroup>
      <OptionSheet
        visible={isChoosingAppearance}
        title="Appearance"
        options={COLOR_SCHEME_CHOICES}
        value={appearance}
        onSelect={value => updateSettings({ appearance: value })}
        onClose={() => setIsChoosingAppearance(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: '36%', minWidth: 98, paddingVertical: spacing.sm },
});

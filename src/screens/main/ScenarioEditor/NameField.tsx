import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  BottomSheet,
  FormTextField,
  Icon,
  Row,
  Stack,
  Touchable,
  Typography,
} from '../../../components/common';
import { createStyleHook, radii, sizes, spacing } from '../../../theme';
import type { Scenario } from '../../../types/api';
import { SCENARIO_ICONS } from '../Scenarios/scenarioIcons';
import type { ScenarioValues } from './scenarioValues';

const ICON_NAMES = Object.keys(SCENARIO_ICONS) as Scenario['icon'][];

/** The scenario's name, beside a button that opens its icon picker. */
export function NameField({ control }: { control: Control<ScenarioValues> }) {
  const styles = useStyles();
  const { field } = useController({ control, name: 'icon' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row gap="sm" align="flex-start">
      <Touchable
        aria-label={`Icon: ${SCENARIO_ICONS[field.value].label}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.circle}
      >
        <Icon name={SCENARIO_ICONS[field.value].icon} size={24} color="good" />
      </Touchable>
      <Stack grow>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          labelHidden
          placeholder="Scenario name"
          autoComplete="off"
          returnKeyType="done"
        />
      </Stack>
      <BottomSheet
        visible={isPickerOpen}
        title="Choose an icon"
        onClose={() => setIsPickerOpen(false)}
      >
        <Row wrap role="radiogroup" gap="none" align="flex-start">
          {ICON_NAMES.map(name => {
            const { icon, label } = SCENARIO_ICONS[name];
            const isSelected = name === field.value;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => {
                  field.onChange(name);
                  setIsPickerOpen(false);
                }}
                style={styles.choice}
              >
                <Stack style={[styles.circle, isSelected && styles.selected]}>
                  <Icon
                    name={icon}
                    size={24}
                    color={isSelected ? 'onAccent' : 'good'}
                  />
                </Stack>
                <Typography
                  variant="caption"
                  color="secondary"
                  maxFontSizeMultiplier={1.1}
                >
                  {label}
                </Typography>
              </Touchable>
            );
          })}
        </Row>
      </BottomSheet>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.good.tint,
  },
  selected: { backgroundColor: colors.accent },
  choice: {
    width: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));

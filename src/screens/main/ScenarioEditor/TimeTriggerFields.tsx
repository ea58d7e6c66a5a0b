import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import {
  BottomSheet,
  Button,
  Notice,
  Row,
  Touchable,
  Typography,
} from '../../../components/common';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useServices } from '../../../services';
import {
  createStyleHook,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import { formatClockTime, formatWeekday } from '../../../utils/dates';
import { getPhoneTimeZone } from '../../../utils/timeZone';
import { formatTimeZone } from '../HomeSettings/timeZoneNames';
import { ALL_WEEKDAYS } from '../Scenarios/templates';
import type { ScenarioValues } from './scenarioValues';

function WeekdayPicker({ control }: { control: Control<ScenarioValues> }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const isSelected = (weekday: number) => field.value.includes(weekday);

  function toggleWeekday(toggledWeekday: number): void {
    field.onChange(
      ALL_WEEKDAYS.filter(weekday =>
        weekday === toggledWeekday ? !isSelected(weekday) : isSelected(weekday),
      ),
    );
  }

  return (
    <>
      <Row wrap gap="none" justify="center" style={styles.weekdays}>
        {ALL_WEEKDAYS.map(weekday => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekdayTarget, isNarrow && styles.narrowTarget]}
          >
            <View
              style={[styles.weekday, isSelected(weekday) && styles.selected]}
            >
              <Typography
                variant="captionStrong"
                color={isSelected(weekday) ? 'onAccent' : 'primary'}
              >
                {formatWeekday(weekday, 'narrow')}
              </Typography>
            </View>
          </Touchable>
        ))}
      </Row>
      <Notice message={fieldState.error?.message} />
    </>
  );
}

interface TimeTriggerFieldsProps {
  control: Control<ScenarioValues>;
  /** The home's zone, in which the trigger's time applies. */
  timeZone: string;
}

export function TimeTriggerFields({
  control,
  timeZone,
}: TimeTriggerFieldsProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { TimePicker } = useServices();
  const { field } = useController({ control, name: 'time' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  const timeText = formatClockTime(field.value);

  return (
    <>
      <Touchable
        aria-label={`Time: ${timeText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.time}
      >
        <Typography variant="hero">{timeText}</Typography>
        {timeZone !== getPhoneTimeZone() && (
          <Typography variant="caption" color="secondary" align="center">
            Local time in {formatTimeZone(timeZone)}
          </Typography>
        )}
      </Touchable>
      <WeekdayPicker control={control} />
      <BottomSheet visible={isPickerOpen} title="Run at" onClose={closePicker}>
        <TimePicker
          accessibilityLabel="Time of day"
          colorScheme={isDark ? 'dark' : 'light'}
          value={field.value}
          onChange={field.onChange}
        />
        <Button label="Done" onPress={closePicker} />
      </BottomSheet>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  time: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Extends into the card's padding, for wider targets.
  weekdays: { marginHorizontal: -spacing.sm },
  weekdayTarget: {
    width: '14.2%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Seven touch targets do not fit in one row.
  narrowTarget: { width: '25%' },
  weekday: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

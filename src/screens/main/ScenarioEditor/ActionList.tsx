import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import {
  ActionSheet,
  Button,
  IconTile,
  ListRow,
  OptionSheet,
  RowGroup,
  type SheetAction,
} from '../../../components/common';
import { spacing } from '../../../theme';
import type { Device } from '../../../types/api';
import { describeCommand } from '../../../utils/commands';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import {
  listSupportedActions,
  moveAction,
  removeAction,
  setAction,
} from './actions';
import { createDeviceOption } from './createDeviceOption';
import type { ScenarioValues } from './scenarioValues';

/** The open sheet, and the index of the action that it changes or adds. */
type OpenSheet =
  | { step: 'menu' | 'device'; index: number }
  | { step: 'command'; index: number; device: Device };

interface ActionListProps {
  control: Control<ScenarioValues>;
  devices: Device[];
}

export function ActionList({ control, devices }: ActionListProps) {
  const { field } = useController({ control, name: 'actions' });
  const { value: actions, onChange } = field;
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const findDevice = (deviceId: string) =>
    devices.find(({ id }) => id === deviceId);
  const controllableDevices = devices.filter(
    device => device.supportedCommands.length > 0,
  );

  function openSheet(step: 'menu' | 'device', index: number): void {
    Keyboard.dismiss();
    setSheet({ step, index });
  }

  function openCommandSheet(index: number, deviceId: string): void {
    const device = findDevice(deviceId);
    setSheet(
      device ? { step: 'command', index, device } : { step: 'device', index },
    );
  }

  function createMenuActions(index: number): SheetAction[] {
    return [
      {
        label: 'Change action',
        icon: 'tune-variant',
        onPress: () => openCommandSheet(index, actions[index].deviceId),
      },
      {
        label: 'Change device',
        icon: 'swap-horizontal',
        onPress: () => openSheet('device', index),
      },
      {
        label: 'Move up',
        icon: 'arrow-up',
        disabled: index === 0,
        onPress: () => onChange(moveAction(actions, index, index - 1)),
      },
      {
        label: 'Move down',
        icon: 'arrow-down',
        disabled: index === actions.length - 1,
        onPress: () => onChange(moveAction(actions, index, index + 1)),
      },
      {
        label: 'Remove',
        icon: 'trash-can-outline',
        danger: true,
        onPress: () => onChange(removeAction(actions, index)),
      },
    ];
  }

  function renderCommandSheet(index: number, device: Device) {
    const choices = listSupportedActions(device);
    const currentAction = actions.at(index);
    return (
      <OptionSheet
        visible
        title={device.name}
        options={choices.map((choice, choiceIndex) => {
          const { icon, title } = describeCommand(choice);
          return { value: choiceIndex, label: title, icon };
        })}
        value={choices.findIndex(
          ({ deviceId, command, value }) =>
            deviceId === currentAction?.deviceId &&
            command === currentAction.command &&
            value === currentAction.value,
        )}
        onSelect={choiceIndex =>
          onChange(setAction(actions, index, choices[choiceIndex]))
        }
        onClose={closeSheet}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {actions.map((action, index) => {
          const device = findDevice(action.deviceId);
          return (
            <ListRow
              key={index}
              testID="scenario-action"
              leading={
                <IconTile
                  icon={device ? DEVICE_KINDS[device.kind].icon : 'help'}
                  tone={device ? 'good' : 'poor'}
                />
              }
              title={device?.name ?? 'Deleted device'}
              subtitle={describeCommand(action).title}
              indicator="dots-horizontal"
              onPress={() => openSheet('menu', index)}
            />
          );
        })}
        {controllableDevices.length > 0 ? (
          <Button
            variant="text"
            icon="plus"
            label="Add action"
            onPress={() => openSheet('device', actions.length)}
            style={styles.addButton}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="air-purifier" tone="neutral" />}
            title="Nothing to control yet"
            subtitle="Add a purifier or a humidifier to this home first."
          />
        )}
      </RowGroup>
      {sheet?.step === 'menu' && (
        <ActionSheet
          visible
          title={`Action ${sheet.index + 1} of ${actions.length}`}
          actions={createMenuActions(sheet.index)}
          onClose={closeSheet}
        />
      )}
      {sheet?.step === 'device' && (
        <OptionSheet
          visible
          title="Which device?"
          options={controllableDevices.map(createDeviceOption)}
          value={actions.at(sheet.index)?.deviceId}
          onSelect={deviceId => openCommandSheet(sheet.index, deviceId)}
          onClose={closeSheet}
        />
      )}
      {sheet?.step === 'command' &&
        renderCommandSheet(sheet.index, sheet.device)}
    </>
  );
}

const styles = StyleSheet.create({ addButton: { marginVertical: spacing.xs } });

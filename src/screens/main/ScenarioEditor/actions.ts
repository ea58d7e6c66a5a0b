import type { CommandName, Device, ScenarioAction } from '../../../types/api';

/** Every command and value that `device` accepts. */
export function listSupportedActions(device: Device): ScenarioAction[] {
  const valuesByCommand: [CommandName, (string | number | boolean)[]][] = [
    ['power', [true, false]],
    ['mode', device.supportedModes],
    ['fanSpeed', device.supportedFanSpeeds],
  ];
  return valuesByCommand
    .filter(([command]) => device.supportedCommands.includes(command))
    .flatMap(([command, values]) =>
      values.map(value => ({
        deviceId: device.id,
        command,
        value: String(value),
      })),
    );
}

export function moveAction(
  actions: ScenarioAction[],
  fromIndex: number,
  toIndex: number,
): ScenarioAction[] {
  const reorderedActions = removeAction(actions, fromIndex);
  reorderedActions.splice(toIndex, 0, actions[fromIndex]);
  return reorderedActions;
}

export function removeAction(
  actions: ScenarioAction[],
  removedIndex: number,
): ScenarioAction[] {
  return actions.filter((_, index) => index !== removedIndex);
}

/** Replaces the action at `index`; an `index` of `actions.length` appends. */
export function setAction(
  actions: ScenarioAction[],
  index: number,
  action: ScenarioAction,
): ScenarioAction[] {
  return [...actions.slice(0, index), action, ...actions.slice(index + 1)];
}

import type { Device, Group } from '../../../types/api';

export type DeviceRow =
  | { key: string; type: 'heading'; title: string; deviceCount: number }
  | { key: string; type: 'devices'; deviceIds: string[] };

function createSectionRows(
  group: Pick<Group, 'id' | 'name'>,
  devices: Device[],
  columnCount: number,
): DeviceRow[] {
  if (devices.length === 0) {
    return [];
  }
  const rows: DeviceRow[] = [
    {
      key: group.id,
      type: 'heading',
      title: group.name,
      deviceCount: devices.length,
    },
  ];
  for (let index = 0; index < devices.length; index += columnCount) {
    const deviceIds = devices
      .slice(index, index + columnCount)
      .map(({ id }) => id);
    rows.push({ key: deviceIds.join(), type: 'devices', deviceIds });
  }
  return rows;
}

/**
 * The list's rows: each group that has devices, then the ungrouped devices.
 * Rows hold ids only, so a new reading does not change them.
 */
export function buildDeviceRows(
  { groups, devices }: { groups: Group[]; devices: Device[] },
  columnCount: number,
): DeviceRow[] {
  const groupedRows = groups.flatMap(group =>
    createSectionRows(
      group,
      devices.filter(device => device.groupId === group.id),
      columnCount,
    ),
  );
  const ungroupedRows = createSectionRows(
    {
      id: 'ungrouped',
      name: groupedRows.length > 0 ? 'Other devices' : 'Devices',
    },
    devices.filter(device => !groups.some(({ id }) => id === device.groupId)),
    columnCount,
  );
  return [...groupedRows, ...ungroupedRows];
}

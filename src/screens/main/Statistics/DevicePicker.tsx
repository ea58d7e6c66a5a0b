import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OptionSheet, PillButton } from '../../../components/common';
import { useHomes } from '../../../hooks/useHomes';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { Device } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { joinDetails } from '../../../utils/formatText';

interface DevicePickerProps {
  devices: Device[];
  device: Device;
  onSelect: (deviceId: string) => void;
}

export function DevicePicker({ devices, device, onSelect }: DevicePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const homes = useHomes().data ?? [];
  const options = devices.map(({ id, name, kind, room, homeId }) => ({
    value: id,
    label: name,
    icon: DEVICE_KINDS[kind].icon,
    description: joinDetails(
      DEVICE_KINDS[kind].label,
      room !== name && room,
      homes.length > 1 && homes.find(home => home.id === homeId)?.name,
    ),
  }));

  return (
    <>
      <PillButton
        inset
        aria-label={`Device: ${device.name}`}
        label={device.name}
        icon={isNarrow ? undefined : DEVICE_KINDS[device.kind].icon}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      />
      <OptionSheet
        visible={isOpen}
        title="Device"
        options={options}
        value={device.id}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ pill: { flexShrink: 1 } });

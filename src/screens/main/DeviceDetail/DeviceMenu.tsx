import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionSheet,
  CircleButton,
  ConfirmSheet,
  showToast,
  type SheetAction,
} from '../../../components/common';
import { useRemoveDevice } from '../../../hooks/useDevices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Device } from '../../../types/api';

function getRemovalText({ role, name }: Device) {
  return role === 'owner'
    ? {
        label: 'Delete device',
        title: `Delete ${name}?`,
        message:
          'Its readings, alerts and scenario actions go with it, and everyone you shared it with loses access. This can’t be undone.',
        result: `${name} deleted`,
      }
    : {
        label: 'Leave device',
        title: `Leave ${name}?`,
        message:
          'It disappears from your app, with its alerts. Its owner can invite you again.',
        result: `You left ${name}`,
      };
}

/** The header's button, with the owner's or the member's actions. */
export function DeviceMenu({ device }: { device: Device }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const removeDevice = useRemoveDevice();
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isOwner = device.role === 'owner';
  const text = getRemovalText(device);

  const editAction: SheetAction = {
    label: 'Rename or move',
    icon: 'pencil-outline',
    disabled: !isOnline,
    onPress: () => navigation.navigate('EditDevice', { deviceId: device.id }),
  };
  const removalAction: SheetAction = {
    label: text.label,
    icon: isOwner ? 'trash-can-outline' : 'exit-to-app',
    danger: true,
    disabled: !isOnline,
    onPress: () => {
      removeDevice.reset();
      setOpenSheet('removal');
    },
  };

  // Removal unmounts this component, which would drop a callback of `mutate`.
  const confirmRemoval = () =>
    removeDevice.mutateAsync(device).then(
      () => showToast({ title: text.result }),
      () => undefined,
    );

  return (
    <>
      <CircleButton
        icon="dots-horizontal"
        label="Device options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={device.name}
        actions={isOwner ? [editAction, removalAction] : [removalAction]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        danger
        visible={openSheet === 'removal'}
        title={text.title}
        message={text.message}
        confirmLabel={text.label}
        loading={removeDevice.isPending}
        disabled={!isOnline}
        error={removeDevice.error?.message}
        onConfirm={confirmRemoval}
        onClose={closeSheet}
      />
    </>
  );
}

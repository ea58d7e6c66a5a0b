import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';

import { QueryContent, Screen, showToast } from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useDevice, useUpdateDevice } from '../../../hooks/useDevices';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { MainStackProps } from '../../../routes/types';
import type { Device } from '../../../types/api';
import { DeviceFields } from '../AddDevice/DeviceFields';
import { deviceSchema } from '../AddDevice/deviceForm';

const TITLE = 'Rename or move';

function EditDeviceForm({ device }: { device: Device }) {
  const { name, room, homeId, groupId } = device;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const updateDevice = useUpdateDevice();
  const form = useForm({
    resolver: yupResolver(deviceSchema),
    defaultValues: { name, room: room ?? '', homeId, groupId },
  });
  const submit = useFormSubmit(form, async changes => {
    await updateDevice.mutateAsync({ deviceId: device.id, changes });
    showToast({ title: 'Device saved' });
    closeScreen();
  });

  return (
    <Screen
      title={TITLE}
      subtitle={name}
      onBack={navigation.goBack}
      footer={<FormFooter control={form.control} onSubmit={submit} />}
    >
      <FormProvider {...form}>
        <DeviceFields />
      </FormProvider>
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
}

export function EditDeviceScreen({
  navigation,
  route,
}: MainStackProps<'EditDevice'>) {
  const query = useDevice(route.params.deviceId);
  if (query.data) {
    return <EditDeviceForm device={query.data} />;
  }
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

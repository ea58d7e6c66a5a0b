import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import {
  FormTextField,
  ListRow,
  RowGroup,
  Screen,
  showToast,
} from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useClaimDevice } from '../../../hooks/useDevices';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { selectHome } from '../../../hooks/useHomes';
import type { Device, Home } from '../../../types/api';
import { DeviceFields } from './DeviceFields';
import { claimSchema } from './deviceForm';
import { SerialHelpSheet } from './SerialHelpSheet';

function announceClaim({ name, online }: Device): void {
  showToast(
    online
      ? { title: `${name} added` }
      : {
          tone: 'moderate',
          title: `${name} added, but it’s offline`,
          message: 'Its readings will appear as soon as it connects.',
        },
  );
}

export function ClaimForm({ home }: { home: Home }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const claimDevice = useClaimDevice();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const form = useForm({
    resolver: yupResolver(claimSchema),
    defaultValues: {
      serial: '',
      name: '',
      room: '',
      homeId: home.id,
      groupId: null,
    },
  });
  const submit = useFormSubmit(form, async values => {
    const device = await claimDevice.mutateAsync(values);
    selectHome(device.homeId);
    announceClaim(device);
    closeScreen();
  });

  return (
    <Screen
      testID="add-device-screen"
      title="Add device"
      onBack={navigation.goBack}
      footer={
        <FormFooter
          control={form.control}
          label="Add device"
          onSubmit={submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="serial"
        label="Serial number"
        icon="barcode"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          title="Where is the serial number?"
          onPress={() => setIsHelpOpen(true)}
        />
      </RowGroup>
      <FormProvider {...form}>
        <DeviceFields />
      </FormProvider>
      <SerialHelpSheet
        visible={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
      />
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
}

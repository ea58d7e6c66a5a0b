import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { FlatList } from 'react-native';
import { array, object, string } from 'yup';

import {
  Button,
  FormTextField,
  IconTile,
  LinkCard,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionHeading,
  showToast,
  Stack,
  useScreenContentStyle,
} from '../../../components/common';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { DeleteButton } from '../../../components/household/DeleteButton';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useDeleteGroup, useSaveGroup } from '../../../hooks/useGroups';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Device, Group } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { joinDetails } from '../../../utils/formatText';
import { createNameSchema } from '../../../utils/validation';

const MAX_GROUP_NAME_LENGTH = 20;

const schema = object({
  name: createNameSchema(MAX_GROUP_NAME_LENGTH),
  deviceIds: array(string().defined()).defined(),
});

interface DeviceRowProps {
  device: Device;
  /** The device's group, unless it is the one being edited. */
  otherGroup: Group | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function DeviceRow({
  device,
  otherGroup,
  isSelected,
  onPress,
}: DeviceRowProps) {
  const { icon, label } = DEVICE_KINDS[device.kind];
  return (
    <RowGroup>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <IconTile icon={icon} tone={isSelected ? 'good' : 'neutral'} />
        }
        title={device.name}
        subtitle={joinDetails(
          label,
          otherGroup &&
            `${isSelected ? 'Moves from' : 'In'} ${otherGroup.name}`,
        )}
        indicator={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        onPress={onPress}
      />
    </RowGroup>
  );
}

interface GroupFormProps {
  title: string;
  homeId: string;
  /** Undefined for a new group. */
  group: Group | undefined;
  groups: Group[];
  devices: Device[];
}

export function GroupForm({
  title,
  homeId,
  group,
  groups,
  devices,
}: GroupFormProps) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const contentStyle = useScreenContentStyle();
  const saveGroup = useSaveGroup(homeId, group?.id);
  const deleteGroup = useDeleteGroup();
  const otherGroups = groups.filter(({ id }) => id !== group?.id);
  const getDeviceIds = (isIncluded: (device: Device) => boolean) =>
    devices.filter(isIncluded).map(({ id }) => id);

  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      name: group?.name ?? '',
      deviceIds: getDeviceIds(({ groupId }) => groupId === group?.id),
    },
  });
  const { control, formState } = form;
  const selection = useController({ control, name: 'deviceIds' }).field;
  const isSelected = ({ id }: Device) => selection.value.includes(id);

  const submit = useFormSubmit(form, async ({ name }) => {
    await saveGroup.mutateAsync({ name, deviceIds: getDeviceIds(isSelected) });
    showToast({ title: `${name} saved` });
    closeScreen();
  });

  function toggleDevice(toggledDevice: Device): void {
    selection.onChange(
      getDeviceIds(device =>
        device === toggledDevice ? !isSelected(device) : isSelected(device),
      ),
    );
  }

  return (
    <Screen
      scrollable={false}
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice
            message={
              (formState.errors.root ?? formState.errors.deviceIds)?.message
            }
          />
          <Button
            label="Save"
            loading={formState.isSubmitting}
            disabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <FlatList
        data={devices}
        extraData={selection.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Stack>
            <FormTextField
              control={control}
              name="name"
              label="Name"
              icon="shape-outline"
              placeholder="For example, Upstairs"
              autoCapitalize="words"
              autoComplete="off"
              returnKeyType="done"
            />
            <SectionHeading
              title="Devices"
              detail={
                devices.length > 0
                  ? `${selection.value.length} of ${devices.length} chosen`
                  : undefined
              }
            />
          </Stack>
        }
        renderItem={({ item: device }) => (
          <DeviceRow
            device={device}
            otherGroup={otherGroups.find(({ id }) => id === device.groupId)}
            isSelected={isSelected(device)}
            onPress={() => toggleDevice(device)}
          />
        )}
        ListEmptyComponent={
          <LinkCard
            icon="air-purifier"
            tone="neutral"
            title="No devices in this home yet"
            message="You can choose this group when you add one."
          />
        }
        ListFooterComponent={
          group && (
            <DeleteButton
              label="Delete group"
              target={group}
              message="Its devices stay in your home, without a group."
              mutation={deleteGroup}
            />
          )
        }
      />
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}

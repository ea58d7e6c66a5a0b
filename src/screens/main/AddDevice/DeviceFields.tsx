import { useController, useFormContext } from 'react-hook-form';

import { FormTextField, SelectField } from '../../../components/common';
import { useGroups } from '../../../hooks/useGroups';
import { useHomes } from '../../../hooks/useHomes';
import type { DeviceValues } from './deviceForm';

/** The name and location of a device, in the enclosing `FormProvider`. */
export function DeviceFields() {
  const { control, setFocus } = useFormContext<DeviceValues>();
  const home = useController({ control, name: 'homeId' });
  const group = useController({ control, name: 'groupId' });
  const ownedHomes =
    useHomes().data?.filter(({ role }) => role === 'owner') ?? [];
  const groups = useGroups(home.field.value).data ?? [];

  function changeHome(homeId: string): void {
    if (homeId !== home.field.value) {
      home.field.onChange(homeId);
      group.field.onChange(null);
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="tag-outline"
        placeholder="For example, Purifier"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('room')}
      />
      <FormTextField
        control={control}
        name="room"
        label="Room (optional)"
        icon="door"
        placeholder="For example, Bedroom"
        hint="The advice on Home names this room."
        returnKeyType="done"
      />
      {ownedHomes.length > 1 && (
        <SelectField
          label="Home"
          icon="home-outline"
          options={ownedHomes.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={home.field.value}
          error={home.fieldState.error?.message}
          onChange={changeHome}
        />
      )}
      <SelectField
        label="Group (optional)"
        icon="shape-outline"
        options={[
          { value: null, label: 'No group' },
          ...groups.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={group.field.value}
        error={group.fieldState.error?.message}
        hint={
          groups.length === 0
            ? 'You can create groups in the Me tab.'
            : undefined
        }
        onChange={group.field.onChange}
      />
    </>
  );
}

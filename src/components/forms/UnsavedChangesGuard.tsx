import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../common';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function UnsavedChangesGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isSubmitting, ({ data: { action } }) => {
    // A reset closes the screens of a device that is no longer accessible.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  return (
    <ConfirmSheet
      danger
      visible={blockedAction !== undefined}
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}

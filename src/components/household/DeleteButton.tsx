import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ConfirmSheet, ListRow, RowGroup, showToast } from '../common';

interface DeleteButtonProps {
  /** "Delete group"; labels the row and the confirmation's button. */
  label: string;
  target: { id: string; name: string };
  /** Says what is deleted with the target. */
  message: string;
  /** Disables the row and says why. */
  blockedReason?: string;
  mutation: {
    mutateAsync: (id: string) => Promise<unknown>;
    error: Error | null;
    isPending: boolean;
    reset: () => void;
  };
}

/** Asks for confirmation, deletes the screen's subject and closes the screen. */
export function DeleteButton({
  label,
  target,
  message,
  blockedReason,
  mutation,
}: DeleteButtonProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeScreen(): void {
    setIsConfirming(false);
    showToast({ title: `${target.name} deleted` });
    // Unlike going back, a reset is not held up by unsaved changes.
    navigation.dispatch(state => {
      const routes = state.routes.slice(0, -1);
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          danger={!blockedReason}
          icon="trash-can-outline"
          title={label}
          subtitle={blockedReason}
          disabled={!isOnline}
          onPress={
            blockedReason
              ? undefined
              : () => {
                  mutation.reset();
                  setIsConfirming(true);
                }
          }
        />
      </RowGroup>
      <ConfirmSheet
        danger
        visible={isConfirming}
        title={`Delete ${target.name}?`}
        message={message}
        confirmLabel={label}
        error={mutation.error?.message}
        loading={mutation.isPending}
        disabled={!isOnline}
        // The sheet shows a failure through `mutation.error`.
        onConfirm={() =>
          mutation.mutateAsync(target.id).then(closeScreen, () => undefined)
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

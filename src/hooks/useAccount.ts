import { useMutation } from '@tanstack/react-query';

import { showToast } from '../components/common';
import { showSaveFailure } from '../components/forms/showSaveFailure';
import {
  changePassword,
  deleteAccount,
  sendTestNotification,
  updateUser,
} from '../networking/user';
import { invalidateResources } from '../store/queryClient';
import { endSession } from '../store/sessionStore';
import type { Schemas, User } from '../types/api';

export function useUpdateUser() {
  return useMutation({
    mutationFn: updateUser,
    onSuccess: () => invalidateResources('user'),
  });
}

/** The requested value while it is being saved; a failure reverts it with a toast. */
export function useUserPreference<Name extends keyof Schemas['UserPatch']>(
  user: User,
  name: Name,
): [User[Name], (value: User[Name]) => void] {
  const { mutate, isPending, variables } = useUpdateUser();

  function savePreference(value: User[Name]): void {
    mutate({ [name]: value }, { onError: showSaveFailure });
  }

  const displayedUser: User = isPending ? { ...user, ...variables } : user;
  return [displayedUser[name], savePreference];
}

export function useChangePassword() {
  return useMutation({ mutationFn: changePassword });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      endSession();
      showToast({ title: 'Your account has been deleted' });
    },
  });
}

export function useSendTestNotification() {
  return useMutation({
    mutationFn: sendTestNotification,
    onSuccess: () =>
      showToast({
        title: 'Test notification sent',
        message: 'It should appear on this phone in a moment.',
      }),
    onError: ({ message }) =>
      showToast({ tone: 'poor', title: 'Couldn’t send the test', message }),
  });
}

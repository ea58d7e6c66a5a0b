import { useMutation } from '@tanstack/react-query';

import {
  logIn,
  logOut,
  requestPasswordReset,
  resetPassword,
  signUp,
} from '../networking/auth';
import { getRequestTarget } from '../networking/client';
import { queryClient } from '../store/queryClient';
import { endSession, setSessionToken } from '../store/sessionStore';
import type { Schemas } from '../types/api';
import { userQuery } from './useUser';

function startSession({ token, user }: Schemas['SignInOut']): void {
  setSessionToken(token);
  queryClient.setQueryData(userQuery.queryKey, user);
}

/** Signs out on the phone at once, and revokes the token if the server answers. */
export async function signOut(): Promise<void> {
  const target = getRequestTarget();
  endSession();
  await logOut(target).catch(() => undefined);
}

export function useSignIn() {
  return useMutation({ mutationFn: logIn, onSuccess: startSession });
}

export function useSignUp() {
  return useMutation({
    mutationFn: signUp,
    onSuccess: startSession,
  });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

export function useResetPassword() {
  return useMutation({ mutationFn: resetPassword, onSuccess: startSession });
}

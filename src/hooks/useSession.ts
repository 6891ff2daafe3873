import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from './useServices';

export interface Credentials {
  email: string;
  password: string;
}

export function useSessionState() {
  return useStore(useServices().stores.session);
}

/** The rule constants, for screens that have no signed-in provider yet. */
export function usePublicRules() {
  return useQuery(useServices().queries.rules());
}

export function useSignIn() {
  const { session } = useServices();
  return useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      session.signIn(email, password),
  });
}

export function useChangePassword({ email, password }: Credentials) {
  const { session } = useServices();
  return useMutation({
    mutationFn: (newPassword: string) =>
      session.changePassword(email, password, newPassword),
  });
}

export function usePasswordReset() {
  const { session } = useServices();
  return useMutation({
    mutationFn: (email: string) => session.requestPasswordReset(email),
  });
}

export function useSignOut() {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.signOut() });
}

import { useMutation } from '@tanstack/react-query';

/** Runs a section's actions one at a time, and keeps the last error. */
export function useAction() {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
  });
  return { runAction: mutate, isPending, error };
}

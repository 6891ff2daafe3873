import type { FieldValues } from 'react-hook-form';
import { useShowToast } from '../Toast';
import { useApiForm } from './useApiForm';

type DialogFormOptions<
  Values extends FieldValues,
  Parsed extends FieldValues,
> = Omit<
  Parameters<typeof useApiForm<Values, Parsed, unknown>>[0],
  'onSuccess'
> & {
  successMessage: string;
  onClose: () => void;
};

/** `useApiForm` for a dialog, which closes and shows `successMessage` once saved. */
export function useDialogForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
>({ successMessage, onClose, ...options }: DialogFormOptions<Values, Parsed>) {
  const showToast = useShowToast();
  return useApiForm<Values, Parsed, unknown>({
    ...options,
    onSuccess() {
      showToast({ message: successMessage });
      onClose();
    },
  });
}

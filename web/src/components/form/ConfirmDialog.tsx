import { combineResults } from '../../parsing/result';
import { parseReason } from '../../parsing/text';
import { ReasonField } from './fields';
import { FormDialog, type FormDialogProps } from './FormDialog';
import { useDialogForm } from './useDialogForm';

interface ConfirmDialogProps<Input> extends Omit<FormDialogProps, 'form'> {
  submit: (input: Input) => Promise<unknown>;
  successMessage: string;
}

/** Confirms an action that needs no input. */
export function ConfirmDialog({
  submit,
  successMessage,
  ...dialogProps
}: ConfirmDialogProps<void>) {
  const form = useDialogForm({
    defaultValues: {},
    parse: () => combineResults({}),
    submit: () => submit(),
    successMessage,
    onClose: dialogProps.onClose,
  });
  return <FormDialog form={form} {...dialogProps} />;
}

/** Confirms an action that needs only a reason. */
export function ReasonDialog({
  submit,
  successMessage,
  reasonHint,
  children,
  ...dialogProps
}: ConfirmDialogProps<string> & { reasonHint?: string }) {
  const form = useDialogForm({
    defaultValues: { reason: '' },
    parse: values => combineResults({ reason: parseReason(values.reason) }),
    submit: ({ reason }) => submit(reason),
    successMessage,
    onClose: dialogProps.onClose,
  });
  return (
    <FormDialog form={form} {...dialogProps}>
      {children}
      <ReasonField form={form} name="reason" hint={reasonHint} />
    </FormDialog>
  );
}

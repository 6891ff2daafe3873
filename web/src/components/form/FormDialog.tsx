import { useState, type ReactNode } from 'react';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Form, FormError } from './Form';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { SubmittableForm } from './useApiForm';

export interface FormDialogProps {
  title: string;
  description?: ReactNode;
  submitLabel: string;
  isDestructive?: boolean;
  /** Disables submitting; the dialog's content must say why. */
  isBlocked?: boolean;
  form: SubmittableForm;
  onClose: () => void;
  children?: ReactNode;
}

/** A form in a modal, which asks before it discards typed text. */
export function FormDialog({
  title,
  description,
  submitLabel,
  isDestructive,
  isBlocked,
  form,
  onClose,
  children,
}: FormDialogProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () =>
    form.isDirty ? setIsConfirmingDiscard(true) : onClose();

  return (
    <Dialog title={title} onClose={requestClose}>
      <Form form={form}>
        {description && <p className="secondary">{description}</p>}
        {children}
        <FormError form={form} />
        {isConfirmingDiscard && (
          <Banner
            tone="warning"
            action={
              <Button size="small" autoFocus onClick={onClose}>
                Discard
              </Button>
            }
          >
            Close without saving what you entered?
          </Banner>
        )}
        <div className="row dialog__actions">
          <Button onClick={requestClose}>Go back</Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={form.isPending}
            disabled={isBlocked}
          >
            {submitLabel}
          </Button>
        </div>
      </Form>
      {/* The router has one blocker, so a clean dialog leaves it to the page's form. */}
      {form.isDirty && <UnsavedChangesGuard form={form} />}
    </Dialog>
  );
}

import type { KeyboardEvent, ReactNode } from 'react';
import { Banner } from '../Banner';
import type { SubmittableForm } from './useApiForm';

interface FormProps {
  form: SubmittableForm;
  className?: string;
  /** Ignores a plain Enter in an input, for a form that must not be sent half filled. */
  requiresExplicitSubmit?: boolean;
  children: ReactNode;
}

export function Form({
  form,
  className = 'stack',
  requiresExplicitSubmit,
  children,
}: FormProps) {
  function handleKeyDown(event: KeyboardEvent<HTMLFormElement>) {
    if (event.key !== 'Enter') {
      return;
    }
    if (event.ctrlKey || event.metaKey) {
      event.preventDefault();
      event.currentTarget.requestSubmit();
    } else if (
      requiresExplicitSubmit &&
      event.target instanceof HTMLInputElement
    ) {
      event.preventDefault();
    }
  }

  return (
    <form
      className={className}
      noValidate
      onSubmit={form.onSubmit}
      onKeyDown={handleKeyDown}
    >
      {children}
    </form>
  );
}

export function FormError({ form }: { form: SubmittableForm }) {
  return (
    form.errorMessage && <Banner tone="danger">{form.errorMessage}</Banner>
  );
}

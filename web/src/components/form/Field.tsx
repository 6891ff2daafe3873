import { useId, type ReactNode } from 'react';
import './Field.css';

export interface FieldProps {
  label: string;
  hint?: ReactNode;
  isOptional?: boolean;
}

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function FieldMessage({
  id,
  error,
  hint,
}: {
  id: string;
  error?: string;
  hint?: ReactNode;
}) {
  return (
    <p id={id} className={error ? 'field__error' : 'field__hint'}>
      {error ?? hint}
    </p>
  );
}

/** Ties a control to its label and to its hint or error. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  children,
}: FieldProps & {
  error?: string;
  children: (attributes: ControlAttributes) => ReactNode;
}) {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className="field">
      <div className="field__label">
        <label htmlFor={id}>{label}</label>
        {isOptional && <span className="caption">Optional</span>}
      </div>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': messageId,
      })}
      <FieldMessage id={messageId} error={error} hint={hint} />
    </div>
  );
}

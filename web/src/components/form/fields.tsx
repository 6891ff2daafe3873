import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentProps } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { IconButton } from '../Button';
import { Field, type FieldProps } from './Field';

/** Names one field of a form created by `useApiForm`. */
export interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  form: Pick<UseFormReturn<Values, unknown, FieldValues>, 'control'>;
  name: FieldPath<Values>;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

type InputProps = Omit<ComponentProps<'input'>, 'form' | 'name'>;

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FormFieldProps<Values> & InputProps) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      {attributes => (
        <input
          className="input"
          autoComplete="off"
          {...attributes}
          {...inputProps}
          {...field}
        />
      )}
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>({
  form,
  name,
  autoComplete,
  ...fieldProps
}: FormFieldProps<Values> & {
  autoComplete: 'current-password' | 'new-password';
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {attributes => (
        <div className="field__control">
          <input
            className="input"
            type={isRevealed ? 'text' : 'password'}
            autoComplete={autoComplete}
            {...attributes}
            {...field}
          />
          <IconButton
            icon={isRevealed ? mdiEyeOffOutline : mdiEyeOutline}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onClick={() => setIsRevealed(!isRevealed)}
          />
        </div>
      )}
    </Field>
  );
}

export function TextAreaField<Values extends FieldValues>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {attributes => <textarea className="input" {...attributes} {...field} />}
    </Field>
  );
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  options,
  placeholder,
  ...fieldProps
}: FormFieldProps<Values> & {
  options: readonly Option[];
  placeholder?: string;
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {attributes => (
        <select className="input" {...attributes} {...field}>
          {placeholder && <option value="">{placeholder}</option>}
          {options.map(option => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function ReasonField<Values extends FieldValues>({
  hint = 'Kept in the audit log.',
  ...fieldProps
}: Omit<FormFieldProps<Values>, 'label'>) {
  return <TextAreaField {...fieldProps} label="Reason" hint={hint} />;
}

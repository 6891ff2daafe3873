import { useId, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon } from '../Icon';
import { FieldMessage } from './Field';
import type { FormFieldProps, Option } from './fields';
import './choices.css';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  type: 'radio' | 'checkbox';
  options: readonly (Option<Value> & { icon?: string })[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  error?: string;
  firstInputRef?: Ref<HTMLInputElement>;
}

/** Native radio buttons or checkboxes, drawn as a row of chips. */
export function ChoiceGroup<Value extends string>({
  label,
  type,
  options,
  selectedValues,
  onSelect,
  error,
  firstInputRef,
}: ChoiceGroupProps<Value>) {
  const id = useId();
  return (
    <fieldset className="field" aria-describedby={id}>
      <legend className="field__label choice-legend">{label}</legend>
      <div className="row">
        {options.map((option, index) => (
          <label key={option.value} className="choice">
            <input
              ref={index === 0 ? firstInputRef : undefined}
              type={type}
              name={id}
              checked={selectedValues.includes(option.value)}
              onChange={() => onSelect(option.value)}
            />
            {option.icon && <Icon path={option.icon} size={16} />}
            {option.label}
          </label>
        ))}
      </div>
      <FieldMessage id={id} error={error} />
    </fieldset>
  );
}

type ChoiceFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Pick<ChoiceGroupProps<string>, 'options'>;

export function RadioField<Values extends FieldValues>({
  form,
  name,
  label,
  options,
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ChoiceGroup<string>
      label={label}
      type="radio"
      options={options}
      selectedValues={[field.value]}
      onSelect={field.onChange}
      error={fieldState.error?.message}
      firstInputRef={field.ref}
    />
  );
}

export function CheckboxGroupField<Values extends FieldValues>({
  form,
  name,
  label,
  options,
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedValues: string[] = field.value;

  function toggleValue(value: string) {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(selected => selected !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <ChoiceGroup
      label={label}
      type="checkbox"
      options={options}
      selectedValues={selectedValues}
      onSelect={toggleValue}
      error={fieldState.error?.message}
      firstInputRef={field.ref}
    />
  );
}

export function CheckboxField<Values extends FieldValues>({
  form,
  name,
  label,
}: FormFieldProps<Values>) {
  const { field } = useController({ control: form.control, name });
  return (
    <label className="checkbox">
      <input type="checkbox" checked={field.value} onChange={field.onChange} />
      {label}
    </label>
  );
}

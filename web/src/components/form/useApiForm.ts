import { useMutation } from '@tanstack/react-query';
import type { FormEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { describeError, getFieldErrors } from '../../api/errors';
import type { FormResult } from '../../parsing/result';

interface ApiFormOptions<Values extends FieldValues, Parsed, Saved> {
  defaultValues: DefaultValues<Values> & Values;
  /** Turns what was typed into request values, or into a message per field. */
  parse: (values: Values) => FormResult<Parsed>;
  submit: (parsed: Parsed) => Promise<Saved>;
  onSuccess?: (saved: Saved, parsed: Parsed) => void;
}

function toFieldErrors<Values extends FieldValues>(
  messages: Record<string, string>,
): FieldErrors<Values> {
  const entries = Object.entries(messages).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return Object.fromEntries(entries);
}

/** A form that parses its input, saves it, and keeps it when the save fails. */
export function useApiForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
  Saved,
>({
  defaultValues,
  parse,
  submit,
  onSuccess,
}: ApiFormOptions<Values, Parsed, Saved>) {
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver(values) {
      const result = parse(values);
      return result.errors
        ? { values: {}, errors: toFieldErrors<Values>(result.errors) }
        : { values: result.value, errors: {} };
    },
  });

  const isFieldName = (name: string): name is FieldPath<Values> =>
    name in defaultValues;

  const mutation = useMutation({
    mutationFn: (parsed: Parsed) => submit(parsed),
    onSuccess: (saved, parsed) => onSuccess?.(saved, parsed),
    onError(error) {
      for (const [name, message] of Object.entries(getFieldErrors(error))) {
        if (isFieldName(name)) {
          form.setError(name, { message }, { shouldFocus: true });
        }
      }
    },
  });

  function onSubmit(event: FormEvent) {
    event.preventDefault();
    if (!mutation.isPending) {
      void form.handleSubmit(parsed => mutation.mutate(parsed))();
    }
  }

  return {
    ...form,
    onSubmit,
    isDirty: form.formState.isDirty,
    isPending: mutation.isPending,
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
  };
}

export type SubmittableForm = Pick<
  ReturnType<typeof useApiForm>,
  'onSubmit' | 'isDirty' | 'isPending' | 'errorMessage'
>;

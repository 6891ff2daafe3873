import type { FormApi } from 'final-form';
import type { FieldRenderProps } from 'react-final-form';

/** Returns a field's validation message once a submit has failed, so typing is not interrupted. */
export function getVisibleError(
  meta: FieldRenderProps['meta'],
): string | undefined {
  return meta.submitFailed ? meta.error : undefined;
}

/** final-form's default parser turns "" into undefined; this one keeps every value a string. */
export function keepText(text: string): string {
  return text;
}

/** Submits `form`, or focuses its first invalid field, which scrolls the message into view. */
export function submitOrFocusError<Values>(form: FormApi<Values>): void {
  void form.submit();
  const { errors } = form.getState();
  const invalidName = form.getRegisteredFields().find(name => errors?.[name]);
  if (invalidName !== undefined) {
    // final-form types registered names as strings, but `focus` takes `keyof Values`.
    form.focus(invalidName as keyof Values);
  }
}

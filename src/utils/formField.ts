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

import { ERROR_MESSAGES, FIELD_MESSAGES } from './errorMessages';
import type { Schemas } from './types';

/** An error response. `body` is undefined when a proxy answered instead of the API. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body?: Schemas['ErrorResponse'],
  ) {
    super(body?.message ?? `Request failed with status ${status}`);
  }
}

export function hasErrorCode(
  error: unknown,
  code: Schemas['ErrorCode'],
): boolean {
  return error instanceof ApiError && error.body?.code === code;
}

export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

/** Returns a message for each request field that the server refused. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const fields = error instanceof ApiError ? error.body?.fields : undefined;
  return Object.fromEntries(
    Object.keys(fields ?? {}).map(name => [
      name,
      FIELD_MESSAGES[name] ?? 'Check this value.',
    ]),
  );
}

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'Tenderway can’t be reached. Check your connection and try again.';
  }
  const { code = 'internal_error', fields } = error.body ?? {};
  const fieldMessage =
    code === 'invalid_request'
      ? FIELD_MESSAGES[Object.keys(fields ?? {})[0] ?? '']
      : undefined;
  return (
    fieldMessage ??
    ERROR_MESSAGES[code] ??
    'Tenderway had a problem on its side. Try again in a moment.'
  );
}

import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from '../../types/api';

/**
 * `refused` is a 4xx with our server's error body. Any other error response is
 * `server`, so a proxy's 401 or 404 neither signs out nor refuses an upload.
 */
type ApiErrorKind = 'refused' | 'timeout' | 'network' | 'server';

export class ApiError extends Error {
  readonly code: ErrorCode | null;

  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
    readonly body: ErrorResponse | null = null,
  ) {
    super(body?.message ?? `request failed: kind=${kind}, status=${status}`);
    this.name = 'ApiError';
    this.code = body?.code ?? null;
  }
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'refused';
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError('network');
  }
  if (!error.response) {
    const isTimeout = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code ?? '');
    return new ApiError(isTimeout ? 'timeout' : 'network');
  }
  const { status, data } = error.response;
  return status < 500 && isErrorResponse(data)
    ? new ApiError('refused', status, data)
    : new ApiError('server', status);
}

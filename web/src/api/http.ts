import createClient from 'openapi-fetch';
import type { paths } from '../../../src/types/openapi';
import { ApiError } from './errors';
import { recordServerTime } from './serverClock';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export async function sendRequest(request: Request): Promise<Response> {
  const isUpload = request.headers
    .get('Content-Type')
    ?.startsWith('multipart/');
  const response = await fetch(request, {
    signal: AbortSignal.timeout(
      isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    ),
  });
  recordServerTime(response);
  return response;
}

/** The client for endpoints that need no staff access token. */
export const publicApi = createClient<paths>({ fetch: sendRequest });

type FetchResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: Schemas['ErrorResponse']; response: Response };

/** Resolves to the response's data, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(
  pendingResult: Promise<FetchResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await pendingResult;
  if (!response.ok) {
    throw new ApiError(
      response.status,
      typeof error === 'object' ? error : undefined,
    );
  }
  // `response.ok` selects the union's first member, but does not narrow it.
  return data as Data;
}

export function toIdParams(id: string) {
  return { path: { id } };
}

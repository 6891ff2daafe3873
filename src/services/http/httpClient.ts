import axios, { isAxiosError, type AxiosResponse } from 'axios';

import type { ServerClock } from '../serverClock';
import { ApiError, convertToApiError } from './apiError';
import { formatPath, type SendRequest } from './endpoints';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns a sender that uses `accessToken`, or no credentials if it is omitted. */
export type HttpClient = (accessToken?: string) => SendRequest;

function readServerTimeMs(response: AxiosResponse | undefined): number | null {
  const timeMs = Date.parse(String(response?.headers['x-server-time']));
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** Each call makes one attempt and rejects only with ApiError. */
export function createHttpClient(
  apiUrl: string,
  clock: ServerClock,
): HttpClient {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return accessToken => async (method, path, options) => {
    const correctClock = clock.startMeasurement();
    let response: AxiosResponse | undefined;
    let failure: ApiError | undefined;
    try {
      response = await client.request({
        method,
        url: formatPath(path, options.path),
        params: options.query,
        data: options.body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      });
    } catch (error) {
      response = isAxiosError(error) ? error.response : undefined;
      failure = convertToApiError(error);
    }

    const serverTimeMs = readServerTimeMs(response);
    if (serverTimeMs !== null) {
      correctClock(serverTimeMs);
    }
    // A 200 without X-Server-Time is not ours: a Wi-Fi sign-in page, for example.
    if (failure || serverTimeMs === null) {
      throw failure ?? new ApiError('network');
    }
    return response?.data;
  };
}

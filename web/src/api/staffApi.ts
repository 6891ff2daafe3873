import createClient from 'openapi-fetch';
import type { paths } from '../../../src/types/openapi';
import { sendRequest } from './http';
import { session } from './session';

function sendWithToken(
  request: Request,
  accessToken: string,
): Promise<Response> {
  request.headers.set('Authorization', `Bearer ${accessToken}`);
  return sendRequest(request);
}

/** Sends the access token, and repeats a request once with a new token after a 401. */
export const staffApi = createClient<paths>({
  async fetch(request) {
    const response = await sendWithToken(
      request.clone(),
      await session.getToken(),
    );
    return response.status === 401
      ? sendWithToken(request, await session.refreshToken())
      : response;
  },
});

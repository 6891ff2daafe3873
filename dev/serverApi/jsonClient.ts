import type { components } from '../../src/types/openapi';
import { getCredentials } from '../accounts';
import type { Account } from '../accounts';

export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
}

type Send = (
  method: string,
  path: string,
  body?: unknown,
  accessToken?: string,
) => Promise<Response>;

function createSend(apiUrl: string): Send {
  return (method, path, body, accessToken) =>
    fetch(apiUrl + path, {
      method,
      // Cookies ignore ports, so a staff sign-in here would replace the website's.
      credentials: 'omit',
      headers: {
        'Content-Type': 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
}

function createClient(send: Send) {
  function createMethod(method: string) {
    return async <Result = unknown>(
      path: string,
      body?: unknown,
    ): Promise<Result> => {
      const response = await send(method, path, body);
      const text = await response.text();
      if (!response.ok) {
        throw new Error(
          `${method} ${path} returned ${response.status} ${text}`,
        );
      }
      return JSON.parse(text || 'null');
    };
  }
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export function createAnonymousClient(apiUrl: string) {
  return createClient(createSend(apiUrl));
}

/** Signs in on the first request, and again when the access token expires. */
export function createSignedInClient(
  apiUrl: string,
  loginPath: string,
  account: Account,
) {
  const send = createSend(apiUrl);
  let accessToken: string | undefined;

  return createClient(async (method, path, body) => {
    if (accessToken !== undefined) {
      const response = await send(method, path, body, accessToken);
      if (response.status !== 401) {
        return response;
      }
    }
    ({ accessToken } = await createClient(send).post<{ accessToken: string }>(
      loginPath,
      getCredentials(account),
    ));
    return send(method, path, body, accessToken);
  });
}

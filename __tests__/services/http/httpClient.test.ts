import axios from 'axios';

import {
  createFailureHandler,
  FakeResponse,
  createRefusalHandler,
} from '../../support/fakeServer';
import { createTestServices } from '../../support/testServices';

async function getOffersError(handler: () => never) {
  const { services, server } = await createTestServices();
  server.on('GET /offers', handler);
  return services.api.listOffers().catch((error: unknown) => error);
}

test('a request times out after 15 seconds', async () => {
  const createClient = jest.spyOn(axios, 'create');

  await createTestServices();

  expect(createClient.mock.lastCall?.[0]?.timeout).toBe(15_000);
});

test('a refusal carries its status, code and fields', async () => {
  const error = await getOffersError(
    createRefusalHandler(422, 'invalid_request', { cursor: 'is invalid' }),
  );

  expect(error).toMatchObject({
    kind: 'refused',
    status: 422,
    code: 'invalid_request',
    body: { fields: { cursor: 'is invalid' } },
  });
});

test.each(['timeout', 'network'] as const)(
  'a %s failure keeps its kind',
  async kind => {
    expect(await getOffersError(createFailureHandler(kind))).toMatchObject({
      kind,
    });
  },
);

test("a 4xx without the API's error body is not a refusal", async () => {
  const error = await getOffersError(() => {
    throw new FakeResponse(404, '<h1>Not Found</h1>', false);
  });

  expect(error).toMatchObject({ kind: 'server', status: 404 });
});

test('a 200 without X-Server-Time is a network failure', async () => {
  const error = await getOffersError(() => {
    throw new FakeResponse(200, '<h1>Hotel Wi-Fi</h1>', false);
  });

  expect(error).toMatchObject({ kind: 'network' });
});

import { localNotifications } from '../../src/platform/native/localNotifications';

const mockOpenedPayloads: string[] = [];
let mockEmitOpenEvent: () => Promise<void>;

jest.mock('../../modules/tenderway-device', () => ({
  TenderwayDevice: {
    takeOpenedPayload: async () => mockOpenedPayloads.pop() ?? null,
    addListener: (_: string, listener: typeof mockEmitOpenEvent) => {
      mockEmitOpenEvent = listener;
      return { remove() {} };
    },
  },
}));

test('reports the tap that launched the app', async () => {
  mockOpenedPayloads.push('launch');

  const payload = await new Promise(resolve =>
    localNotifications.onOpen(resolve),
  );

  expect(payload).toBe('launch');
});

test('reports a later tap once', async () => {
  const payloads: string[] = [];
  localNotifications.onOpen(payload => payloads.push(payload));

  mockOpenedPayloads.push('later');
  await mockEmitOpenEvent();
  await mockEmitOpenEvent();

  expect(payloads).toEqual(['later']);
});

import { tokenStorage } from '../../src/platform/native/tokenStorage';

const mockStorage = new Map<string, string>();
let mockKeychainItem: { password: string } | false;

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockStorage.get(key) ?? null,
  setItem: async (key: string, value: string) => mockStorage.set(key, value),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => mockKeychainItem,
  setGenericPassword: async (_: string, password: string) => {
    mockKeychainItem = { password };
  },
  resetGenericPassword: async () => {
    mockKeychainItem = false;
  },
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => tokenStorage.saveTokens(TOKENS));

test('loads the saved tokens', async () => {
  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('loads nothing after the tokens are cleared', async () => {
  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('erases the tokens of an earlier installation', async () => {
  mockStorage.clear();

  expect(await tokenStorage.loadTokens()).toBeNull();
  expect(mockKeychainItem).toBe(false);
});

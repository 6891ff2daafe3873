import type { KeyValueStorage } from '../../platform/adapters';

/** Sign-out deletes every key with this prefix. */
export const SESSION_KEY_PREFIX = 'session/';

/** Returns null if `key` is missing or its value is not JSON. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function removeKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await listKeys(storage, prefix);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

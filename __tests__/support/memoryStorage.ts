import type { KeyValueStorage } from '../../src/platform/adapters';

/** AsyncStorage in memory, counting the work done. */
export class MemoryStorage implements KeyValueStorage {
  readonly rows: Map<string, string>;
  operationCount = 0;
  writtenByteCount = 0;
  isFull = false;

  constructor(rows: Record<string, string> = {}) {
    this.rows = new Map(Object.entries(rows));
  }

  async getItem(key: string): Promise<string | null> {
    this.operationCount += 1;
    return this.rows.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`cannot write ${key}: storage is full`);
    }
    this.operationCount += 1;
    this.writtenByteCount += value.length;
    this.rows.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.operationCount += 1;
    this.rows.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    this.operationCount += 1;
    return [...this.rows.keys()];
  }

  /** Returns every stored value as one string, for searching. */
  getAllText(): string {
    return [...this.rows.values()].join('\n');
  }

  async measureCost(task: () => Promise<unknown>) {
    const { operationCount, writtenByteCount } = this;
    await task();
    return {
      operationCount: this.operationCount - operationCount,
      writtenByteCount: this.writtenByteCount - writtenByteCount,
    };
  }
}

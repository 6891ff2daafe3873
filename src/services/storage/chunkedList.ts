import type { KeyValueStorage } from '../../platform/adapters';
import { listKeys, readJson, writeJson } from './jsonStorage';
import { createSerialExecutor } from './serialExecutor';

export const CHUNK_CAPACITY = 50;

interface Chunk<Item> {
  index: number;
  items: Item[];
}

/**
 * A persistent first-in, first-out list, stored as JSON arrays under
 * `<keyPrefix><chunk index>`.
 *
 * An append is one write of at most CHUNK_CAPACITY items, whatever the length.
 * There is no index key that a crash could leave inconsistent with the chunks.
 * Memory changes only after storage has, so a failed write changes nothing.
 */
export class ChunkedList<Item> {
  private readonly serialize = createSerialExecutor();
  private chunks: Chunk<Item>[] = [];
  private itemCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  get length(): number {
    return this.itemCount;
  }

  async load(): Promise<void> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    const chunks = await Promise.all(
      keys.map(async key => ({
        index: Number(key.slice(this.keyPrefix.length)),
        items: (await readJson<Item[]>(this.storage, key)) ?? [],
      })),
    );
    this.chunks = chunks.sort((a, b) => a.index - b.index);
    this.itemCount = chunks.flatMap(chunk => chunk.items).length;
  }

  getFirst(maxCount: number): Item[] {
    const items: Item[] = [];
    for (const chunk of this.chunks) {
      if (items.length >= maxCount) {
        break;
      }
      items.push(...chunk.items);
    }
    return items.slice(0, maxCount);
  }

  append(item: Item): Promise<void> {
    return this.serialize(async () => {
      const tail = this.chunks.at(-1);
      if (tail && tail.items.length < CHUNK_CAPACITY) {
        await this.writeChunk(tail, [...tail.items, item]);
      } else {
        const chunk = { index: tail ? tail.index + 1 : 0, items: [] };
        await this.writeChunk(chunk, [item]);
        this.chunks.push(chunk);
      }
    });
  }

  removeFirst(count: number): Promise<void> {
    return this.serialize(async () => {
      const targetCount = this.itemCount - count;
      while (this.chunks[0] && this.itemCount > targetCount) {
        const head = this.chunks[0];
        const keptItems = head.items.slice(this.itemCount - targetCount);
        if (keptItems.length > 0) {
          await this.writeChunk(head, keptItems);
        } else {
          await this.storage.removeItem(this.keyPrefix + head.index);
          this.itemCount -= head.items.length;
          this.chunks.shift();
        }
      }
    });
  }

  private async writeChunk(chunk: Chunk<Item>, items: Item[]): Promise<void> {
    await writeJson(this.storage, this.keyPrefix + chunk.index, items);
    this.itemCount += items.length - chunk.items.length;
    chunk.items = items;
  }
}

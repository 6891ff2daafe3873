import {
  CHUNK_CAPACITY,
  ChunkedList,
} from '../../../src/services/storage/chunkedList';
import { MemoryStorage } from '../../support/memoryStorage';

function createRange(count: number, start = 0): number[] {
  return Array.from({ length: count }, (_item, index) => start + index);
}

async function openList<Item>(storage: MemoryStorage, items: Item[] = []) {
  const list = new ChunkedList<Item>(storage, 'list/');
  await list.load();
  await Promise.all(items.map(item => list.append(item)));
  return list;
}

test('simultaneous appends keep their order through a reload', async () => {
  const storage = new MemoryStorage();
  // More than ten chunks, where alphabetical and numerical key order differ.
  const items = createRange(12 * CHUNK_CAPACITY + 1);
  await openList(storage, items);

  expect((await openList(storage)).getFirst(Infinity)).toEqual(items);
});

test('a removal that ends inside a chunk keeps the rest of it', async () => {
  const storage = new MemoryStorage();
  const list = await openList(storage, createRange(120));

  await list.removeFirst(70);

  expect((await openList(storage)).getFirst(Infinity)).toEqual(
    createRange(50, 70),
  );
});

test('an emptied list leaves no rows', async () => {
  const storage = new MemoryStorage();
  const list = await openList(storage, createRange(120));

  await list.removeFirst(120);

  expect(storage.rows.size).toBe(0);
});

test('a failed append changes nothing', async () => {
  const storage = new MemoryStorage();
  const list = await openList(storage, [1]);
  storage.isFull = true;

  await expect(list.append(2)).rejects.toThrow('storage is full');

  expect(list.getFirst(Infinity)).toEqual([1]);
});

test('an unparsable chunk does not hide the others', async () => {
  const storage = new MemoryStorage({ 'list/0': '[1,', 'list/1': '[2]' });

  expect((await openList(storage)).getFirst(Infinity)).toEqual([2]);
});

test('appending costs the same with 20,000 points queued as with none', async () => {
  const point = {
    lat: 33.48,
    lng: -112.1,
    accuracyM: 5,
    recordedAt: '2027-01-11T16:00:00.000Z',
  };
  async function measureAppends(queuedCount: number) {
    const storage = new MemoryStorage();
    const list = await openList(storage, Array(queuedCount).fill(point));
    return storage.measureCost(() =>
      Promise.all(createRange(100).map(() => list.append(point))),
    );
  }

  expect(await measureAppends(20_000)).toEqual(await measureAppends(0));
});

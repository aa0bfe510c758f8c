import { z } from 'zod';

import { FakeKeyValueStorage } from '@test/fakes/key-value-storage';
import { createCachedReader } from './cached-reader';
import { RecordStore } from './record-store';

const readNumbers = createCachedReader({ prefix: 'n:', schema: z.number() });

async function openStore() {
  const storage = new FakeKeyValueStorage();
  await storage.setMany({ 'n:1': '1', 'n:3': '3', other: '0' });
  return { storage, store: await RecordStore.open(storage) };
}

test('reads only the changed record again', async () => {
  const { storage, store } = await openStore();
  await readNumbers(store);
  await store.write({ 'n:3': 30, other: 1 });
  storage.readKeys = [];

  await readNumbers(store);

  expect(storage.readKeys).toEqual(['n:3']);
});

test('follows added, changed and removed records, in key order', async () => {
  const { store } = await openStore();
  await readNumbers(store);

  await store.write({ 'n:2': 2, 'n:3': 30 });
  await store.remove(['n:1']);

  expect(await readNumbers(store)).toEqual([2, 30]);
});

test('shares one read between concurrent callers', async () => {
  const { storage, store } = await openStore();

  await Promise.all([readNumbers(store), readNumbers(store)]);

  expect(storage.readKeys).toEqual(['n:1', 'n:3']);
});

test('does not return the old value of a record that changes during the read', async () => {
  const { storage, store } = await openStore();
  jest.spyOn(storage, 'getMany').mockImplementationOnce(async () => {
    await store.remove(['n:1']);
    await store.write({ 'n:3': 30 });
    return { 'n:1': '1', 'n:3': '3' };
  });

  expect(await readNumbers(store)).toEqual([30]);
});

test('reads again after a failed read', async () => {
  const { storage, store } = await openStore();
  storage.isReadFailing = true;
  await expect(readNumbers(store)).rejects.toThrow('Read failed');
  storage.isReadFailing = false;

  expect(await readNumbers(store)).toEqual([1, 3]);
});

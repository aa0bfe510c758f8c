import { z } from 'zod';

import { FakeKeyValueStorage } from '@test/fakes/key-value-storage';
import { checkFormatVersion } from './format-version';
import { RecordStore } from './record-store';

async function openStore(jsonByKey: Record<string, string> = {}) {
  const storage = new FakeKeyValueStorage();
  await storage.setMany(jsonByKey);
  return { storage, store: await RecordStore.open(storage) };
}

test('lists the keys of a prefix in order, without reading a record', async () => {
  const { storage, store } = await openStore({ 'b:2': '0', 'a:1': '0', 'c:1': '0', 'b:1': '0' });

  expect(store.listKeys('b:')).toEqual(['b:1', 'b:2']);
  expect(storage.readKeys).toEqual([]);
});

test('includes both ends of a prefix range', async () => {
  const { store } = await openStore({ 'a:1': '0', 'b:1': '0', 'c:1': '0', 'd:1': '0' });

  expect(store.listKeys('b', 'c')).toEqual(['b:1', 'c:1']);
});

test('reads more records than one SQL statement can bind', async () => {
  const storage = new FakeKeyValueStorage();
  for (let index = 0; index < 1200; index += 1) storage.values.set(`n:${index}`, String(index));
  const store = await RecordStore.open(storage);

  expect(await store.readMany(store.listKeys('n:'), z.number())).toHaveLength(1200);
});

test('returns the other records when one is damaged', async () => {
  const { store } = await openStore({ 'n:1': '1', 'n:2': '{"cut', 'n:3': '"text"', 'n:4': '4' });

  expect(await store.readMany(store.listKeys('n:'), z.number())).toEqual([1, 4]);
});

test('leaves out a damaged record among hundreds', async () => {
  const keys = Array.from({ length: 300 }, (_, index) => `n:${index}`);
  const jsonByKey = Object.fromEntries(keys.map((key) => [key, '{"count":1}']));
  const { store } = await openStore({ ...jsonByKey, 'n:7': '{"count":"text"}' });

  expect(await store.readMany(keys, z.object({ count: z.number() }))).toHaveLength(299);
});

test('sets a damaged record aside before it writes to its key', async () => {
  const { storage, store } = await openStore({ count: '{"cut' });

  await store.update('count', z.number(), () => 1);

  expect(storage.values.get('damaged:count')).toBe('{"cut');
});

test('writes nothing when the read of an update fails', async () => {
  const { storage, store } = await openStore({ count: '5' });
  storage.isReadFailing = true;

  await expect(store.update('count', z.number(), () => 0)).rejects.toThrow('Read failed');

  expect(storage.values.get('count')).toBe('5');
});

test('applies concurrent updates one after another', async () => {
  const { store } = await openStore({ count: '0' });
  const increment = () => store.update('count', z.number(), (count) => (count ?? 0) + 1);

  await Promise.all([increment(), increment(), increment()]);

  expect(await store.read('count', z.number())).toBe(3);
});

test('does not list a key whose write failed', async () => {
  const { storage, store } = await openStore();
  storage.isDiskFull = true;

  await expect(store.write({ count: 1 })).rejects.toThrow('Disk is full');

  expect(store.hasKey('count')).toBe(false);
});

test('rejects a write after it has been closed', async () => {
  const { store } = await openStore();

  await store.close();

  await expect(store.write({ count: 1 })).rejects.toThrow('closed');
});

test('marks a new store with format version 1', async () => {
  const { storage, store } = await openStore();

  await checkFormatVersion(store);

  expect(storage.values.get('formatVersion')).toBe('1');
});

test('refuses a store that a newer version of the app has written', async () => {
  const { store } = await openStore({ formatVersion: '2' });

  await expect(checkFormatVersion(store)).rejects.toThrow('found 2');
});

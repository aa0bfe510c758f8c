import { z, type ZodType } from 'zod';

import type { KeyValueStorage } from '@/services/storage';
import { hasKeyWithPrefix, KeyIndex } from './key-index';

// Each key is one SQL variable, and SQLite allows 999 of them before Android 12.
const MAX_BATCH_SIZE = 500;

// A compiled schema parses several times as fast, but compiling costs as much as 100 records.
const MIN_COMPILED_READ_SIZE = 100;

type ChangeListener = (changedKeys: string[]) => void;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_SIZE) }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

function parseRecord<Value>(json: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The error can quote diary text, so it is not passed on.
    return undefined;
  }
}

/** JSON records, one per key. The key list is read once and then kept in memory. */
export class RecordStore {
  /** True after `close`. A closed store rejects every write. */
  isClosed = false;

  private readonly listeners = new Set<ChangeListener>();
  private readonly damagedJsonByKey = new Map<string, string>();
  private readonly keyPrefixesByMarkerKey = new Map<string, readonly string[]>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly index: KeyIndex,
  ) {}

  static async open(storage: KeyValueStorage): Promise<RecordStore> {
    return new RecordStore(storage, new KeyIndex(await storage.getAllKeys()));
  }

  hasKey(key: string): boolean {
    return this.index.has(key);
  }

  /** Whether a read has found the record under `key` to be damaged. */
  isDamaged(key: string): boolean {
    return this.damagedJsonByKey.has(key) && this.hasKey(key);
  }

  /** Lists the keys with one prefix, or with any prefix from the first to the last, in order. */
  listKeys(firstPrefix: string, lastPrefix = firstPrefix): string[] {
    return this.index.list(firstPrefix, lastPrefix);
  }

  /** Returns null for a missing or a damaged record. Rejects when the storage cannot be read. */
  async read<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
    if (!this.hasKey(key)) return null;
    const [value] = await this.readMany([key], schema);
    return value ?? null;
  }

  /** Returns the records in the order of `keys`, without the missing and the damaged ones. */
  async readMany<Value>(keys: readonly string[], schema: ZodType<Value>): Promise<Value[]> {
    return Array.from((await this.readByKey(keys, schema)).values());
  }

  /** Like `readMany`, with each record under its key. */
  async readByKey<Value>(
    keys: readonly string[],
    schema: ZodType<Value>,
  ): Promise<Map<string, Value>> {
    const recordSchema = keys.length < MIN_COMPILED_READ_SIZE ? schema : z.compile(schema);
    const valuesByKey = new Map<string, Value>();
    for (const batch of splitIntoBatches(keys)) {
      const jsonByKey = await this.storage.getMany(batch);
      for (const key of batch) {
        const json = jsonByKey[key];
        if (typeof json !== 'string') continue;
        const value = parseRecord(json, recordSchema);
        if (value === undefined) this.damagedJsonByKey.set(key, json);
        else valuesByKey.set(key, value);
      }
    }
    return valuesByKey;
  }

  /** Writes at most `MAX_BATCH_SIZE` records in one transaction. */
  write(valuesByKey: Record<string, unknown>): Promise<void> {
    return this.enqueueWrite(() => this.commit(valuesByKey));
  }

  /** Like `write`, but leaves every existing key as it is. Returns the keys that it wrote. */
  insertMissing(valuesByKey: Record<string, unknown>): Promise<string[]> {
    return this.enqueueWrite(async () => {
      const newRecords = Object.entries(valuesByKey).filter(([key]) => !this.hasKey(key));
      if (newRecords.length > 0) await this.commit(Object.fromEntries(newRecords));
      return newRecords.map(([key]) => key);
    });
  }

  /** Reads, changes and writes a record with no write in between. A null result writes nothing. */
  update<Value>(
    key: string,
    schema: ZodType<Value>,
    getNextValue: (currentValue: Value | null) => Value | null,
  ): Promise<void> {
    return this.enqueueWrite(async () => {
      const nextValue = getNextValue(await this.read(key, schema));
      if (nextValue !== null) await this.commit({ [key]: nextValue });
    });
  }

  remove(keys: readonly string[]): Promise<void> {
    return this.enqueueWrite(async () => {
      for (const batch of splitIntoBatches(keys)) {
        await this.removeMarkers(batch);
        await this.storage.removeMany(batch);
        batch.forEach((key) => this.index.delete(key));
        this.listeners.forEach((listener) => listener(batch));
      }
    });
  }

  /** Has `markerKey` removed before any record with one of `keyPrefixes` is written or removed. */
  removeKeyBeforeChanges(markerKey: string, keyPrefixes: readonly string[]): void {
    this.keyPrefixesByMarkerKey.set(markerKey, keyPrefixes);
  }

  /** Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves once the write in progress has ended. A reply that arrives later saves nothing. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
  }

  private enqueueWrite<Result>(runWrite: () => Promise<Result>): Promise<Result> {
    const write = this.lastWrite.then(() => {
      if (this.isClosed) throw new Error('Cannot write to a closed RecordStore');
      return runWrite();
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  private async removeMarkers(changingKeys: readonly string[]): Promise<void> {
    for (const [markerKey, keyPrefixes] of this.keyPrefixesByMarkerKey) {
      if (!this.hasKey(markerKey)) continue;
      if (hasKeyWithPrefix(changingKeys, keyPrefixes)) {
        await this.storage.removeMany([markerKey]);
        this.index.delete(markerKey);
      }
    }
  }

  private async commit(valuesByKey: Record<string, unknown>): Promise<void> {
    const jsonByKey: Record<string, string> = {};
    for (const [key, value] of Object.entries(valuesByKey)) {
      jsonByKey[key] = JSON.stringify(value);
      // What could not be read is set aside rather than overwritten.
      const damagedJson = this.damagedJsonByKey.get(key);
      if (damagedJson !== undefined) jsonByKey[`damaged:${key}`] = damagedJson;
    }
    const keys = Object.keys(jsonByKey);
    await this.removeMarkers(keys);
    await this.storage.setMany(jsonByKey);

    for (const key of keys) {
      this.index.add(key);
      this.damagedJsonByKey.delete(key);
    }
    this.listeners.forEach((listener) => listener(keys));
  }
}

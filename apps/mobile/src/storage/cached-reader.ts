import type { ZodType } from 'zod';

import type { RecordStore } from './record-store';

interface Collection<Value> {
  prefix: string;
  schema: ZodType<Value>;
  /** Filters or sorts the records, which it receives in key order. Its result is cached too. */
  selectValues?: (values: Value[]) => Value[];
}

/** Holds one collection of one store in memory, and reads a record again only after it changed. */
class CollectionCache<Value> {
  private readonly valuesByKey = new Map<string, Value>();
  private result: Promise<Value[]> | null = null;
  private changeCount = 0;

  constructor(
    private readonly store: RecordStore,
    private readonly collection: Collection<Value>,
  ) {
    store.subscribe((changedKeys) => {
      for (const key of changedKeys) {
        if (!key.startsWith(collection.prefix)) continue;
        this.valuesByKey.delete(key);
        this.result = null;
        this.changeCount += 1;
      }
    });
  }

  readValues(): Promise<Value[]> {
    this.result ??= this.loadValues().catch((error: unknown) => {
      this.result = null;
      throw error;
    });
    return this.result;
  }

  private async loadValues(): Promise<Value[]> {
    const { store, valuesByKey, changeCount } = this;
    const { prefix, schema, selectValues } = this.collection;
    const keys = store.listKeys(prefix);
    const missingKeys = keys.filter((key) => !valuesByKey.has(key));
    const loadedValuesByKey = await store.readByKey(missingKeys, schema);
    // A record that changed during the read may have been read as it was before.
    if (this.changeCount !== changeCount) return this.readValues();

    loadedValuesByKey.forEach((value, key) => valuesByKey.set(key, value));
    const values = keys.map((key) => valuesByKey.get(key)).filter((value) => value !== undefined);
    return selectValues ? selectValues(values) : values;
  }
}

/** Returns a function that reads a whole collection. Its callers share one array, until a change. */
export function createCachedReader<Value>(
  collection: Collection<Value>,
): (store: RecordStore) => Promise<readonly Value[]> {
  const cachesByStore = new WeakMap<RecordStore, CollectionCache<Value>>();
  return (store) => {
    const cache = cachesByStore.get(store) ?? new CollectionCache(store, collection);
    cachesByStore.set(store, cache);
    return cache.readValues();
  };
}

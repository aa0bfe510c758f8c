import type { KeyValueStorage, SecureStorage } from '@/services';

const MAX_SQL_VARIABLE_COUNT = 999;

function checkKeyCount(keys: string[]) {
  if (keys.length > MAX_SQL_VARIABLE_COUNT) {
    throw new Error(`A statement binds at most 999 variables, received ${keys.length}`);
  }
}

export class FakeKeyValueStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** Every key that has been read, in order. */
  readKeys: string[] = [];
  isReadFailing = false;
  isDiskFull = false;

  async getAllKeys() {
    if (this.isReadFailing) throw new Error('Read failed');
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    if (this.isReadFailing) throw new Error('Read failed');
    checkKeyCount(keys);
    this.readKeys.push(...keys);
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(values: Record<string, string>) {
    if (this.isDiskFull) throw new Error('Disk is full');
    checkKeyCount(Object.keys(values));
    Object.entries(values).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    checkKeyCount(keys);
    keys.forEach((key) => this.values.delete(key));
  }

  listRecords(keyPrefix: string) {
    return [...this.values]
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, json]) => JSON.parse(json));
  }
}

export class FakeSecureStorage implements SecureStorage {
  values = new Map<string, string>();
  isFailing = false;

  async getItem(key: string) {
    this.checkAvailability();
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.checkAvailability();
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.checkAvailability();
    this.values.delete(key);
  }

  private checkAvailability() {
    if (this.isFailing) throw new Error('The keychain is unavailable');
  }
}

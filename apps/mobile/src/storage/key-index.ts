export function hasKeyWithPrefix(keys: readonly string[], keyPrefixes: readonly string[]): boolean {
  return keyPrefixes.some((prefix) => keys.some((key) => key.startsWith(prefix)));
}

/** The store's keys in sorted order, so that a prefix or a range costs a binary search. */
export class KeyIndex {
  private readonly keys: string[];

  constructor(keys: string[]) {
    this.keys = [...keys].sort();
  }

  has(key: string): boolean {
    return this.keys[this.findInsertionIndex(key)] === key;
  }

  add(key: string): void {
    const index = this.findInsertionIndex(key);
    if (this.keys[index] !== key) this.keys.splice(index, 0, key);
  }

  delete(key: string): void {
    const index = this.findInsertionIndex(key);
    if (this.keys[index] === key) this.keys.splice(index, 1);
  }

  /** Lists the keys from those that start with `firstPrefix` to those that start with `lastPrefix`. */
  list(firstPrefix: string, lastPrefix: string): string[] {
    return this.keys.slice(
      this.findInsertionIndex(firstPrefix),
      this.findInsertionIndex(`${lastPrefix}\uffff`),
    );
  }

  private findInsertionIndex(key: string): number {
    let low = 0;
    let high = this.keys.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.keys[middle] ?? '') < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/**
 * Receives a fraction from 0 to 1 after each slice of work, and is awaited. A screen resolves it
 * in a later task, so that it can render. Work in the background omits it: timers stop there.
 */
export type ProgressListener = (fraction: number) => void | Promise<void>;

type SlicedMapper = <Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
) => Promise<Result[]>;

const SLICE_LENGTH = 200;

/** Returns a `map` that reports after each slice how much of `totalItemCount` has been mapped. */
export function createSlicedMapper(
  totalItemCount: number,
  onProgress?: ProgressListener,
): SlicedMapper {
  let mappedItemCount = 0;

  return async <Item, Result>(
    items: Item[],
    mapItem: (item: Item) => Result,
  ): Promise<Result[]> => {
    const results: Result[] = [];
    for (let start = 0; start < items.length; start += SLICE_LENGTH) {
      const slice = items.slice(start, start + SLICE_LENGTH);
      results.push(...slice.map(mapItem));
      mappedItemCount += slice.length;
      await onProgress?.(mappedItemCount / totalItemCount);
    }
    return results;
  };
}

/** Maps the progress of one step onto its share, `start` to `end`, of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

import type { ProgressListener } from '@sotto/shared';

/** Maps the progress of one step onto its share, `start` to `end`, of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

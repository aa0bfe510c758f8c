import type { ProgressListener } from '@sotto/shared';
import { useCallback, useState } from 'react';

/** Returns a whole percentage, and a listener that sets it and lets the screen render. */
export function useProgress(): [percent: number, reportProgress: ProgressListener] {
  const [percent, setPercent] = useState(0);
  const reportProgress = useCallback((fraction: number) => {
    setPercent(Math.floor(fraction * 100));
    return new Promise<void>((resolve) => setTimeout(resolve, 0));
  }, []);
  return [percent, reportProgress];
}

import { createContext, use } from 'react';

import type { Runtime } from './open-runtime';

export interface RestartableRuntime extends Runtime {
  /** Unmounts every screen and opens the store again, as a launch does. */
  restart(): void;
}

export const RuntimeContext = createContext<RestartableRuntime | null>(null);

export function useRuntime(): RestartableRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext ancestor');
  return runtime;
}

import type { AiProvider } from './ai/provider';
import type { Limits } from './config';
import type { Database } from './database/database';
import type { StoreVerifiers } from './purchases/store-verifier';

/** What the routes need from outside. */
export interface RelayContext {
  database: Database;
  provider: AiProvider;
  storeVerifiers: StoreVerifiers;
  limits: Limits;
}

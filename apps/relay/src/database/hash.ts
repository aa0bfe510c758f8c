import { createHash } from 'node:crypto';

/** The identifiers are random values or store transaction ids, so they need no salt. */
export function hashIdentifier(identifier: string): string {
  return createHash('sha256').update(identifier).digest('base64url');
}

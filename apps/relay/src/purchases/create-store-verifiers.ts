import { readFileSync } from 'node:fs';

import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import type { StoreConfig } from '../config';
import { createAppStoreVerifier } from './app-store';
import { createGooglePlayVerifier } from './google-play';
import type { StoreVerifiers } from './store-verifier';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Reads the key files at once, so that a wrong path fails the start and not a purchase. */
export function createStoreVerifiers({ appStore, googlePlay }: StoreConfig): StoreVerifiers {
  return {
    appStore:
      appStore &&
      createAppStoreVerifier({
        rootCertificates: appStore.rootCertificatePaths.map((path) => readFileSync(path)),
        bundleId: appStore.bundleId,
        appAppleId: appStore.appAppleId,
        enableOnlineChecks: true,
      }),
    googlePlay:
      googlePlay &&
      createGooglePlayVerifier(googlePlay.packageName, {
        auth: readServiceAccount(googlePlay.serviceAccountPath),
      }),
  };
}

function readServiceAccount(path: string): InstanceType<typeof auth.JWT> {
  const account = serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  return new auth.JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
}

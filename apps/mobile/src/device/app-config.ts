import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfig } from '@/services';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ aiProviderName: z.string(), privacyPolicyUrl: z.string().optional() }),
});

export function readAppConfig(): AppConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return {
    appVersion: version,
    aiProviderName: extra.aiProviderName,
    privacyPolicyUrl: extra.privacyPolicyUrl ?? null,
  };
}

export function readRelayUrl(): string {
  return z.url().parse(Constants.expoConfig?.extra?.relayUrl);
}

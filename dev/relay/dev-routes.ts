import { readWallet, requireWallet, wallets } from '@sotto/relay';
import { MS_PER_DAY, TRIAL_DAYS } from '@sotto/shared';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SCENARIOS, type StandInProvider } from './provider/server';

/** The database decides whether a trial has ended, and its clock may be behind this one. */
const CLOCK_MARGIN_MS = 60_000;

const walletControlSchema = z.object({
  trialDaysLeft: z.int().min(0).max(TRIAL_DAYS),
  credits: z.int32().nonnegative().optional(),
});

export const walletControlRoutes: FastifyPluginAsyncZod = async (app) => {
  requireWallet(app, app.database);

  app.post('/dev/wallet', { schema: { body: walletControlSchema } }, async (request) => {
    const { trialDaysLeft, credits } = request.body;
    const trialEndsAt = new Date(Date.now() + trialDaysLeft * MS_PER_DAY - CLOCK_MARGIN_MS);
    await app.database
      .update(wallets)
      .set({ trialEndsAt, credits })
      .where(eq(wallets.userId, request.userId));
    return readWallet(app.database, request.userId);
  });
};

export const scenarioRoutes: FastifyPluginAsyncZod<{ provider: StandInProvider }> = async (
  app,
  { provider },
) => {
  const body = z.object({ scenario: z.enum(SCENARIOS) });

  app.get('/dev/provider-scenario', () => ({ scenario: provider.getScenario() }));

  app.put('/dev/provider-scenario', { schema: { body } }, (request) => {
    provider.setScenario(request.body.scenario);
    return request.body;
  });
};

import { IDEMPOTENCY_KEY_HEADER, idempotencyKeySchema } from '@sotto/shared';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import type { RelayContext } from '../context';
import type { Operation } from '../database/schema';
import { RelayError } from '../http/relay-error';
import { refundCharge, settleCharge, settleChargeAtHigherCost } from './close-charge';
import { reserveCharge } from './reserve-charge';

/** The time that a call has to settle after the provider's timeout, before it is refunded. */
const SETTLEMENT_GRACE_MS = 30_000;

export const paidCallHeadersSchema = z.object({ [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema });

interface PaidCall<Result> {
  operation: Operation;
  cost: number;
  /** `finalCost` replaces `cost` when it is higher. */
  callProvider(signal: AbortSignal): Promise<{ result: Result; finalCost?: number }>;
}

type PaidCallRunner = <Result extends object>(
  reply: FastifyReply,
  call: PaidCall<Result>,
) => Promise<Result & { creditsCharged: number }>;

/** Returns the function that runs a paid call. `app` does not close until each call has ended. */
export function createPaidCallRunner(app: FastifyInstance, context: RelayContext): PaidCallRunner {
  // The server waits for connections only, and a call outlives a client that has disconnected.
  const activeCalls = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.allSettled(activeCalls));

  return (reply, call) => {
    const activeCall = runPaidCall(context, reply, call);
    activeCalls.add(activeCall);
    return activeCall.finally(() => activeCalls.delete(activeCall));
  };
}

/** Charges for one provider call. The pool's connections stay free while the provider works. */
async function runPaidCall<Result extends object>(
  { database, limits }: RelayContext,
  reply: FastifyReply,
  { operation, cost, callProvider }: PaidCall<Result>,
): Promise<Result & { creditsCharged: number }> {
  const { userId, headers, log } = reply.request;
  const reservation = await reserveCharge(
    database,
    { userId, idempotencyKey: String(headers[IDEMPOTENCY_KEY_HEADER]), operation, cost },
    {
      trialCreditsPerDay: limits.trialCreditsPerDay,
      reservationTtlMs: limits.providerTimeoutMs + SETTLEMENT_GRACE_MS,
    },
  );

  const { result, finalCost = cost } = await runAbortable(
    reply,
    limits.providerTimeoutMs,
    callProvider,
  ).catch(async (error: unknown) => {
    await refundCharge(database, reservation).catch((refundError: unknown) => {
      log.error({ err: refundError }, 'Refund deferred until the reservation expires');
    });
    throw error;
  });

  const settlement =
    finalCost > cost
      ? settleChargeAtHigherCost(database, reservation, finalCost)
      : settleCharge(database, reservation);
  // The user gets the result even if the database is down: the reservation then expires.
  const creditsCharged = await settlement.catch((error: unknown) => {
    log.error({ err: error }, 'Settlement failed');
    return 0;
  });
  return { ...result, creditsCharged };
}

/** Aborts `callProvider` after `timeoutMs`, or when the client disconnects. */
async function runAbortable<Output>(
  reply: FastifyReply,
  timeoutMs: number,
  callProvider: (signal: AbortSignal) => Promise<Output>,
): Promise<Output> {
  const controller = new AbortController();
  const abortOnDisconnect = (): void => {
    controller.abort(new RelayError('invalid_request', 'The client disconnected'));
  };
  const timer = setTimeout(() => {
    controller.abort(new RelayError('provider_timeout', `No reply within ${timeoutMs} ms`));
  }, timeoutMs);
  if (reply.raw.destroyed) abortOnDisconnect();
  reply.raw.once('close', abortOnDisconnect);

  try {
    return await callProvider(controller.signal);
  } catch (error) {
    controller.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
    reply.raw.off('close', abortOnDisconnect);
  }
}

import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@sotto/shared';
import pg from 'pg';
import { inject } from 'vitest';

import { hashIdentifier } from '../src/database/hash';
import { buildCoachRequest } from './requests';

export async function queryDatabase(statement, values = []) {
  const client = new pg.Client(inject('databaseUrl'));
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** `body` is sent as it is if it is a string, a buffer or a form, and as JSON otherwise. */
export function createClient(baseUrl, token?) {
  async function send(method, path, body?, { key = randomUUID(), headers, signal } = {}) {
    const isForm = body instanceof FormData;
    const isRaw = isForm || typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      signal,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        'idempotency-key': key,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  return {
    token,
    send,
    post: (path, body, options?) => send('POST', path, body, options),
    postCoach: (options?) => send('POST', '/v1/coach', buildCoachRequest(), options),
    postPurchase: (receiptToken, billingPlatform = 'appStore') =>
      send('POST', '/v1/purchases', { billingPlatform, receiptToken }),
    getCredits: async () => (await send('GET', '/v1/wallet')).body.credits,
  };
}

/** Installs a wallet, whose trial has ended unless `isInTrial` is set, and returns its client. */
export async function createWallet(baseUrl, { credits = 0, isInTrial = false } = {}) {
  const installId = randomUUID();
  const firstUseAt = new Date(Date.now() - (isInTrial ? 0 : 15 * MS_PER_DAY)).toISOString();
  const { body } = await createClient(baseUrl).post('/v1/install', { installId, firstUseAt });
  const [{ user_id: userId }] = await queryDatabase(
    'UPDATE wallets SET credits = $1 WHERE token_hash = $2 RETURNING user_id',
    [credits, hashIdentifier(body.token)],
  );
  return { ...createClient(baseUrl, body.token), installId, userId };
}

export function expireReservations({ userId }) {
  return queryDatabase(
    "UPDATE charges SET expires_at = now() - interval '1 second' WHERE user_id = $1",
    [userId],
  );
}

export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

import type { AskRequest } from '@sotto/shared';

import { openRuntime } from '@/runtime/open-runtime';
import { readProfile } from '@/storage/settings';
import { PAID_WALLET } from '@test/builders';
import { installFakeClock } from '@test/clock';
import { buildErrorReply } from '@test/fakes/relay';
import { openDiary } from '@test/open-diary';
import { WALLET_QUERY_KEY } from './query-client';

const DIARY_TEXT = 'Four days in Lisbon.';
const ASK_REQUEST: AskRequest = {
  focus: { lang: 'en', skill: 'presence', goals: ['Sleep better'], introText: null },
  question: 'Where did I travel?',
  referenceDayKey: '2027-01-11',
  entries: [{ dayKey: '2027-01-01', text: DIARY_TEXT }],
  earlierExchanges: [],
};
const PORTAL_REPLY = { status: 200, data: '<html><body>Sign in to the Wi-Fi</body></html>' };

beforeEach(installFakeClock);

describe('replies', () => {
  test('rejects the HTML that a captive portal sends with status 200', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.relay.intercept('GET /v1/wallet', () => PORTAL_REPLY);

    await expect(relay.getWallet()).rejects.toMatchObject({ code: 'invalid_reply' });
  });

  test('rejects a captive portal in place of a reply without a body', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.relay.intercept('POST /v1/reports', () => PORTAL_REPLY);

    await expect(relay.sendReport({ kind: 'session', reason: 'unhelpful' })).rejects.toMatchObject({
      code: 'invalid_reply',
    });
  });

  test('registers once the captive portal has gone', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    const restoreRoute = phone.relay.intercept('POST /v1/install', () => PORTAL_REPLY);
    await expect(relay.getWallet()).rejects.toMatchObject({ code: 'invalid_reply' });
    restoreRoute();

    await expect(relay.getWallet()).resolves.toMatchObject({ credits: 10 });
  });

  test('rejects a reply that is cut short', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.relay.intercept('POST /v1/ask', (_request, handleNormally) => ({
      status: 200,
      data: JSON.stringify(handleNormally().data).slice(0, -5),
    }));

    await expect(relay.requestAnswer(ASK_REQUEST, 'key')).rejects.toMatchObject({
      code: 'invalid_reply',
    });
  });

  test('reports the error page of a proxy as unreachable', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.relay.intercept('GET /v1/wallet', () => ({ status: 502, data: 'Bad Gateway' }));

    await expect(relay.getWallet()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('keeps the request body out of the error of a dropped connection', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.relay.intercept('POST /v1/ask', ({ body }) => {
      throw Object.assign(new Error(JSON.stringify(body)), { body });
    });

    const error = await relay.requestAnswer(ASK_REQUEST, 'key').catch((error) => error);

    expect(error.code).toBe('unreachable');
    expect(JSON.stringify([error, error.stack, error.cause?.message])).not.toContain(DIARY_TEXT);
  });
});

describe('registration', () => {
  test('registers again when the relay no longer knows the token', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    await relay.getWallet();
    Object.assign(phone.relay.wallet, { token: 'replaced', credits: 7 });

    await expect(relay.getWallet()).resolves.toMatchObject({ credits: 7 });
  });

  test('registers again only once when the new token is rejected too', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    await relay.getWallet();
    phone.relay.failRoute('GET /v1/wallet', 'unauthorized');

    await expect(relay.getWallet()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(phone.relay.listRequests('POST /v1/install')).toHaveLength(2);
  });

  test('registers once for concurrent first calls', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });

    await Promise.all([relay.getWallet(), relay.getWallet(), relay.getWallet()]);

    expect(phone.relay.listRequests('POST /v1/install')).toHaveLength(1);
  });

  test('registers once for concurrent calls with a rejected token', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    await relay.getWallet();
    phone.relay.wallet.token = 'replaced';

    await Promise.all([relay.getWallet(), relay.getWallet(), relay.getWallet()]);

    expect(phone.relay.listRequests('POST /v1/install')).toHaveLength(2);
  });

  test('registers no second wallet while the secure store throws', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    await relay.getWallet();
    phone.secureStorage.isFailing = true;

    await expect(relay.getWallet()).rejects.toThrow('The keychain is unavailable');

    expect(phone.relay.listRequests('POST /v1/install')).toHaveLength(1);
  });

  test('registers once the secure store has recovered', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.secureStorage.isFailing = true;
    await expect(relay.getWallet()).rejects.toThrow();
    phone.secureStorage.isFailing = false;

    await expect(relay.getWallet()).resolves.toMatchObject({ credits: 10 });
  });

  test('finds its wallet after an iOS reinstall, which keeps only the keychain', async () => {
    const { phone, relay, store } = await openDiary({ wallet: PAID_WALLET });
    await relay.getWallet();
    const { installId } = await readProfile(store);
    Object.assign(phone.relay.wallet, { token: 'replaced', credits: 42 });
    phone.keyValueStorage.values.clear();

    const reinstalledRuntime = await openRuntime(phone);

    await expect(reinstalledRuntime.relay.getWallet()).resolves.toMatchObject({ credits: 42 });
    expect((await readProfile(reinstalledRuntime.store)).installId).toBe(installId);
  });
});

describe('paid calls', () => {
  test('sends no text without consent', async () => {
    const { phone, relay } = await openDiary({ preferences: { hasAiConsent: false } });

    await expect(relay.requestAnswer(ASK_REQUEST, 'key')).rejects.toMatchObject({
      code: 'consent_required',
    });

    expect(phone.relay.requests).toEqual([]);
  });

  test('sends no audio without consent', async () => {
    const { phone, relay } = await openDiary({ preferences: { hasAiConsent: false } });
    const upload = { audio: new Blob(['audio']), lang: 'en', durationSeconds: 20 } as const;

    await expect(relay.transcribeAudio(upload, 'key')).rejects.toMatchObject({
      code: 'consent_required',
    });

    expect(phone.relay.requests).toEqual([]);
  });

  test('sends nothing offline', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.network.setOnline(false);

    await expect(relay.requestAnswer(ASK_REQUEST, 'key')).rejects.toMatchObject({
      code: 'offline',
    });

    expect(phone.relay.requests).toEqual([]);
  });

  test('retries a 409 with the same idempotency key', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    const restoreRoute = phone.relay.intercept('POST /v1/ask', () => {
      restoreRoute();
      return buildErrorReply('call_in_progress');
    });

    const reply = relay.requestAnswer(ASK_REQUEST, 'key');
    await jest.runAllTimersAsync();

    await expect(reply).resolves.toMatchObject({ creditsCharged: 1 });
    const requests = phone.relay.listRequests('POST /v1/ask');
    expect(requests.map((request) => request.idempotencyKey)).toEqual(['key', 'key']);
  });

  test('stops retrying a 409 that persists', async () => {
    const { phone, relay } = await openDiary({ wallet: PAID_WALLET });
    phone.relay.failRoute('POST /v1/ask', 'call_in_progress');

    const error = relay.requestAnswer(ASK_REQUEST, 'key').catch((error) => error);
    await jest.runAllTimersAsync();

    expect(await error).toMatchObject({ code: 'call_in_progress' });
  });
});

test('persists the wallet and no other query', async () => {
  const { phone, relay, queryClient } = await openDiary({ wallet: PAID_WALLET });
  queryClient.setQueryData(['entries'], [DIARY_TEXT]);
  await queryClient.fetchQuery({ queryKey: WALLET_QUERY_KEY, queryFn: relay.getWallet });
  await jest.runAllTimersAsync();

  const relaunchedRuntime = await openRuntime(phone);

  expect(relaunchedRuntime.queryClient.getQueryData(WALLET_QUERY_KEY)).toMatchObject({
    credits: 10,
  });
  expect([...phone.keyValueStorage.values.values()].join()).not.toContain(DIARY_TEXT);
});

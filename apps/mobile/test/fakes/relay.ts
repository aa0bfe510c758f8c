import {
  askRequestSchema,
  coachRequestSchema,
  countTrialDaysLeft,
  CREDIT_COSTS,
  findPackByProductId,
  getReviewCost,
  MS_PER_DAY,
  RELAY_ERROR_STATUSES,
  reportRequestSchema,
  reviewRequestSchema,
  TRIAL_DAYS,
  type RelayErrorCode,
} from '@sotto/shared';
import type { AxiosAdapter } from 'axios';

import { buildAskReply, buildCoachReply, buildReviewReply, TRANSCRIPT } from './relay-replies';

export interface RecordedRequest {
  /** For example `POST /v1/coach`. */
  route: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each route has its own body
  body: any;
  token?: string;
  idempotencyKey?: string;
}

export interface Reply {
  status: number;
  data?: unknown;
}

/** Receives the request and the relay's normal handling of it. Throwing drops the connection. */
type Interceptor = (
  request: RecordedRequest,
  handleNormally: () => Reply,
) => Reply | Promise<Reply>;

interface FakeWallet {
  credits: number;
  trialEndsAt: Date;
  token: string;
}

export function buildErrorReply(code: RelayErrorCode, details = {}): Reply {
  return { status: RELAY_ERROR_STATUSES[code], data: { code, message: code, ...details } };
}

/** The relay's HTTP contract in memory, behind the real client. e2e/ runs against the real one. */
export class FakeRelay {
  requests: RecordedRequest[] = [];
  walletsByInstallId = new Map<string, FakeWallet>();
  /** What a wallet holds when it is registered. */
  initialWallet = { credits: 0, trialDaysLeft: TRIAL_DAYS };
  private readonly interceptors = new Map<string, Interceptor>();
  private readonly settledKeys = new Set<string>();
  private readonly creditedReceipts = new Set<string>();
  private tokenCount = 0;

  /** The wallet that was registered last. */
  get wallet() {
    const wallet = [...this.walletsByInstallId.values()].at(-1);
    if (!wallet) throw new Error('No wallet has been registered');
    return wallet;
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  /** Returns a function that restores the route. */
  intercept(route: string, interceptor: Interceptor) {
    this.interceptors.set(route, interceptor);
    return () => void this.interceptors.delete(route);
  }

  /** Returns a function that restores the route. */
  failRoute(route: string, code: RelayErrorCode) {
    return this.intercept(route, () => buildErrorReply(code));
  }

  /** Handles requests but loses their replies. Returns a function that restores the route. */
  dropReplies(route: string) {
    return this.intercept(route, (_request, handleNormally) => {
      handleNormally();
      throw new Error('Connection reset');
    });
  }

  /** Handles requests but withholds their replies. Returns a function that releases them. */
  holdReplies(route: string) {
    let releaseReplies: () => void;
    const released = new Promise<void>((resolve) => (releaseReplies = resolve));
    const restoreRoute = this.intercept(route, async (_request, handleNormally) => {
      const reply = handleNormally();
      await released;
      return reply;
    });
    return () => {
      restoreRoute();
      releaseReplies();
    };
  }

  adapter: AxiosAdapter = async (config) => {
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.get('authorization')?.toString().replace('Bearer ', ''),
      idempotencyKey: config.headers.get('idempotency-key')?.toString(),
    };
    this.requests.push(request);
    const handleNormally = () => this.handleRequest(request);
    const interceptor = this.interceptors.get(request.route) ?? handleNormally;
    const { status, data } = await interceptor(request, handleNormally);
    return { status, data, statusText: '', headers: {}, config };
  };

  private handleRequest(request: RecordedRequest): Reply {
    const { route, body, token } = request;
    if (route === 'POST /v1/install') return this.registerInstall(body.installId);

    const [installId, wallet] =
      [...this.walletsByInstallId].find(([, candidate]) => candidate.token === token) ?? [];
    if (!installId || !wallet) return buildErrorReply('unauthorized');
    const charge = (cost: number, data: object) => this.chargeWallet(wallet, request, cost, data);

    switch (route) {
      case 'GET /v1/wallet':
        return buildWalletReply(wallet);
      case 'DELETE /v1/wallet':
        this.walletsByInstallId.delete(installId);
        return { status: 204 };
      case 'POST /v1/purchases':
        return this.creditReceipt(wallet, body.receiptToken);
      case 'POST /v1/wallet/transfer':
        return this.transferCredits(wallet, body.recoveryCode);
      case 'POST /v1/reports':
        reportRequestSchema.strict().parse(body);
        return { status: 204 };
      case 'POST /v1/transcribe':
        return charge(CREDIT_COSTS.transcriptionMinute, { text: TRANSCRIPT });
      case 'POST /v1/coach':
        return charge(CREDIT_COSTS.session, buildCoachReply(coachRequestSchema.parse(body)));
      case 'POST /v1/ask':
        return charge(CREDIT_COSTS.ask, buildAskReply(askRequestSchema.parse(body)));
      case 'POST /v1/review':
        return charge(getReviewCost(body.kind), buildReviewReply(reviewRequestSchema.parse(body)));
      default:
        return buildErrorReply('not_found');
    }
  }

  private registerInstall(installId: string): Reply {
    this.tokenCount += 1;
    const token = `token-${this.tokenCount}`;
    const { credits, trialDaysLeft } = this.initialWallet;
    const wallet = this.walletsByInstallId.get(installId) ?? {
      credits,
      trialEndsAt: new Date(Date.now() + trialDaysLeft * MS_PER_DAY - 1),
      token,
    };
    this.walletsByInstallId.set(installId, Object.assign(wallet, { token }));
    return { status: 200, data: { token } };
  }

  private chargeWallet(wallet: FakeWallet, request: RecordedRequest, cost: number, data: object) {
    if (!request.idempotencyKey) return buildErrorReply('invalid_request');
    const isFree = wallet.trialEndsAt > new Date() || this.settledKeys.has(request.idempotencyKey);
    const creditsCharged = isFree ? 0 : cost;
    if (wallet.credits < creditsCharged) {
      const shortfall = { requiredCredits: cost, credits: wallet.credits };
      return buildErrorReply('insufficient_credits', { shortfall });
    }
    wallet.credits -= creditsCharged;
    this.settledKeys.add(request.idempotencyKey);
    return { status: 200, data: { ...data, creditsCharged } };
  }

  /** Takes the dev store's tokens, `dev:<productId>:<transactionId>`. */
  private creditReceipt(wallet: FakeWallet, receiptToken: string): Reply {
    const pack = findPackByProductId(receiptToken.split(':')[1]);
    if (!pack) return buildErrorReply('receipt_invalid');
    if (!this.creditedReceipts.has(receiptToken)) wallet.credits += pack.credits;
    this.creditedReceipts.add(receiptToken);
    return buildWalletReply(wallet);
  }

  private transferCredits(wallet: FakeWallet, recoveryCode: string): Reply {
    const sourceWallet = this.walletsByInstallId.get(recoveryCode);
    if (!sourceWallet) return buildErrorReply('recovery_code_unknown');
    const { credits } = sourceWallet;
    sourceWallet.credits = 0;
    wallet.credits += credits;
    return buildWalletReply(wallet);
  }
}

function buildWalletReply({ credits, trialEndsAt }: FakeWallet): Reply {
  const trialDaysLeft = countTrialDaysLeft(trialEndsAt, new Date());
  return { status: 200, data: { credits, trialEndsAt: trialEndsAt.toISOString(), trialDaysLeft } };
}

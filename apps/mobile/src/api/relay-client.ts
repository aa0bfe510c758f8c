import {
  askReplySchema,
  coachReplySchema,
  reviewReplySchema,
  transcribeReplySchema,
  walletSchema,
  type AskReply,
  type AskRequest,
  type CoachReply,
  type CoachRequest,
  type LanguageCode,
  type PurchaseRequest,
  type ReportRequest,
  type ReviewReply,
  type ReviewRequest,
  type TranscribeReply,
  type Wallet,
} from '@sotto/shared';
import type { ZodType } from 'zod';

import type { Services, UploadPart } from '@/services';
import type { Credentials } from './credentials';
import { hasErrorCode, RelayError } from './relay-error';
import { sendRequest, type RelayRequest } from './send-request';

// Longer than the relay's own provider timeout, so that its refund arrives as a reply.
const PAID_CALL_TIMEOUT_MS = 150_000;
// Allows an upload at 64 kbit/s, twice the recording's bit rate.
const UPLOAD_TIMEOUT_MS_PER_AUDIO_SECOND = 500;
// The relay may wait 30 s for a store to verify a receipt.
const WALLET_CHANGE_TIMEOUT_MS = 45_000;
// Together these outlast the reservation of a relay instance that was killed, which is 135 s.
const CONFLICT_RETRY_DELAYS_MS = [3000, 6000, 12_000, 24_000, 48_000, 48_000];

export interface AudioUpload {
  audio: UploadPart;
  lang: LanguageCode;
  durationSeconds: number;
}

export interface RelayClient {
  getWallet(): Promise<Wallet>;
  submitPurchase(purchase: PurchaseRequest): Promise<Wallet>;
  transferCredits(recoveryCode: string): Promise<Wallet>;
  sendReport(report: ReportRequest): Promise<void>;
  transcribeAudio(upload: AudioUpload, idempotencyKey: string): Promise<TranscribeReply>;
  requestSession(request: CoachRequest, idempotencyKey: string): Promise<CoachReply>;
  requestAnswer(request: AskRequest, idempotencyKey: string): Promise<AskReply>;
  requestReview(request: ReviewRequest, idempotencyKey: string): Promise<ReviewReply>;
}

interface RelayClientOptions {
  services: Pick<Services, 'http' | 'network'>;
  credentials: Credentials;
  hasAiConsent: () => Promise<boolean>;
  /** Called after a paid call that shows the cached balance to be out of date. */
  onBalanceChange: () => void;
}

export function createRelayClient(options: RelayClientOptions): RelayClient {
  const { services, credentials, hasAiConsent, onBalanceChange } = options;

  async function sendAuthorized<Reply = void>(request: RelayRequest<Reply>): Promise<Reply> {
    const token = await credentials.getToken();
    try {
      return await sendRequest(services, { ...request, token });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return sendRequest(services, { ...request, token: await credentials.replaceToken(token) });
    }
  }

  async function sendPaid<Reply extends { creditsCharged: number }>(
    request: Omit<RelayRequest<Reply>, 'method'>,
    retryCount = 0,
  ): Promise<Reply> {
    if (!(await hasAiConsent())) throw new RelayError('consent_required');
    try {
      const reply = await sendAuthorized({
        method: 'POST',
        timeoutMs: PAID_CALL_TIMEOUT_MS,
        ...request,
      });
      if (reply.creditsCharged > 0) onBalanceChange();
      return reply;
    } catch (error) {
      if (hasErrorCode(error, 'insufficient_credits')) onBalanceChange();
      const retryDelayMs = CONFLICT_RETRY_DELAYS_MS[retryCount];
      if (!hasErrorCode(error, 'call_in_progress') || retryDelayMs === undefined) throw error;
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      return sendPaid(request, retryCount + 1);
    }
  }

  function createPaidJsonCall<Request, Reply extends { creditsCharged: number }>(
    path: string,
    replySchema: ZodType<Reply>,
  ): (body: Request, idempotencyKey: string) => Promise<Reply> {
    return (body, idempotencyKey) => sendPaid({ path, body, idempotencyKey, replySchema });
  }

  function postToWallet(path: string, body: unknown): Promise<Wallet> {
    return sendAuthorized({
      method: 'POST',
      path,
      body,
      timeoutMs: WALLET_CHANGE_TIMEOUT_MS,
      replySchema: walletSchema,
    });
  }

  return {
    getWallet: () =>
      sendAuthorized({ method: 'GET', path: '/v1/wallet', replySchema: walletSchema }),
    submitPurchase: (purchase) => postToWallet('/v1/purchases', purchase),
    transferCredits: (recoveryCode) => postToWallet('/v1/wallet/transfer', { recoveryCode }),
    sendReport: (report) => sendAuthorized({ method: 'POST', path: '/v1/reports', body: report }),
    requestSession: createPaidJsonCall('/v1/coach', coachReplySchema),
    requestAnswer: createPaidJsonCall('/v1/ask', askReplySchema),
    requestReview: createPaidJsonCall('/v1/review', reviewReplySchema),
    transcribeAudio({ audio, lang, durationSeconds }, idempotencyKey) {
      const body = new FormData();
      body.append('lang', lang);
      // React Native's FormData takes a file descriptor, which the DOM typings do not describe.
      body.append('audio', audio as Blob);
      return sendPaid({
        path: '/v1/transcribe',
        body,
        idempotencyKey,
        timeoutMs: PAID_CALL_TIMEOUT_MS + durationSeconds * UPLOAD_TIMEOUT_MS_PER_AUDIO_SECOND,
        replySchema: transcribeReplySchema,
      });
    },
  };
}

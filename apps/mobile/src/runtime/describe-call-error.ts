import { RelayError, type CallErrorCode } from '@/api/relay-error';
import { i18n } from '@/i18n';
import type { Catalogue } from '@/i18n/catalogue';

const MESSAGE_KEYS: Record<CallErrorCode, keyof Catalogue['errors']['call']> = {
  offline: 'offline',
  consent_required: 'consentRequired',
  unreachable: 'unreachable',
  invalid_reply: 'unreachable',
  service_unavailable: 'unreachable',
  internal_error: 'unreachable',
  provider_failed: 'providerFailed',
  provider_timeout: 'providerFailed',
  provider_refused: 'providerRefused',
  provider_busy: 'busy',
  call_in_progress: 'inProgress',
  insufficient_credits: 'insufficientCredits',
  rate_limited: 'rateLimited',
  install_limit_reached: 'installLimit',
  trial_limit_reached: 'trialLimit',
  body_too_large: 'tooLarge',
  audio_too_long: 'tooLarge',
  audio_unreadable: 'noSpeech',
  no_speech: 'noSpeech',
  recovery_code_unknown: 'recoveryCodeUnknown',
  purchase_pending: 'purchasePending',
  receipt_invalid: 'receiptInvalid',
  store_unavailable: 'storeUnavailable',
  invalid_request: 'unexpected',
  unauthorized: 'unexpected',
  not_found: 'unexpected',
};

/** Returns what to tell the user about a failed relay call, in the current language. */
export function describeCallError(error: unknown): string {
  const messageKey = error instanceof RelayError ? MESSAGE_KEYS[error.code] : 'unexpected';
  return i18n.t(`errors.call.${messageKey}`);
}

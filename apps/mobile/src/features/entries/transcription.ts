import type { Entry } from '@sotto/shared';
import type { TFunction } from 'i18next';

export type WaitingReason =
  'offline' | 'retrying' | 'needsCredits' | 'needsApproval' | 'needsConsent';

/** How a recording that is not yet text stands, and the action that moves it on. */
export interface Transcription {
  state: 'transcribing' | WaitingReason;
  retry: () => void;
}

const RETRY_LABEL_KEYS = {
  offline: 'common.retry',
  retrying: 'common.retry',
  needsCredits: 'entries.getCredits',
  needsApproval: 'recording.approve',
  needsConsent: 'credits.consent.action',
} as const satisfies Record<WaitingReason, string>;

interface RecordingDescription {
  title: string;
  message: string;
  retryLabel: string;
}

export function describeRecording(
  t: TFunction,
  { status }: Pick<Entry, 'status'>,
  reason: WaitingReason,
): RecordingDescription {
  if (status === 'failed') {
    return {
      title: t('entries.failedTitle'),
      message: t('entries.failedMessage'),
      retryLabel: t('entries.tryAnyway'),
    };
  }
  return {
    title: t('entries.savedTitle'),
    message: t(`entries.waiting.${reason}`),
    retryLabel: t(RETRY_LABEL_KEYS[reason]),
  };
}

import type { Entry } from '@sotto/shared';
import type { TFunction } from 'i18next';

export type WaitingReason =
  'offline' | 'retrying' | 'needsCredits' | 'needsApproval' | 'needsConsent';

/** How a recording that is not yet text stands, and the action that moves it on. */
export interface Transcription {
  state: 'transcribing' | WaitingReason;
  retry: () => void;
}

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
    retryLabel: t(reason === 'needsCredits' ? 'entries.getCredits' : 'common.retry'),
  };
}

import { useProfile } from '@/runtime';
import { useRecordings } from '../use-transcription';

interface Intro {
  introText: string | null;
  /** A recording that will replace `introText` once it has been transcribed. */
  pendingRecordingId: string | null;
  hasIntro: boolean;
}

export function useIntro(): Intro {
  const { introText } = useProfile();
  const pendingRecordingId =
    useRecordings().data?.find(({ purpose }) => purpose === 'intro')?.id ?? null;
  return { introText, pendingRecordingId, hasIntro: Boolean(introText ?? pendingRecordingId) };
}

import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Chip, ChipGroup, Skeleton, Text } from '@/components';
import { describeRecording } from '@/features/entries';
import { useTranscription } from '../use-transcription';

export function PendingIntroCard({ recordingId }: { recordingId: string }): ReactElement {
  const { t } = useTranslation();
  const { state, retry } = useTranscription(recordingId);

  if (state === 'transcribing') {
    return (
      <Callout icon={AudioLines} title={t('entries.transcribing')}>
        <Skeleton />
      </Callout>
    );
  }
  const { title, message, retryLabel } = describeRecording(t, { status: 'pending' }, state);
  return (
    <Callout icon={AudioLines} title={title}>
      <Text color="textMuted">{message}</Text>
      <ChipGroup>
        <Chip label={retryLabel} tone="accent" onPress={retry} />
      </ChipGroup>
    </Callout>
  );
}

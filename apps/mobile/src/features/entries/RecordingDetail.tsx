import type { Entry } from '@sotto/shared';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CenteredMessage, ScrollScreen } from '@/components';
import { HelpLink } from '@/features/safety';
import { AudioPlayback } from './AudioPlayback';
import { EntryCaption } from './EntryCaption';
import { describeRecording, type Transcription } from './transcription';

interface RecordingDetailProps {
  entry: Entry;
  transcription: Transcription;
  header: ReactNode;
  onTypeInstead: () => void;
}

export function RecordingDetail(props: RecordingDetailProps): ReactElement {
  const { entry, transcription, header, onTypeInstead } = props;
  const { t } = useTranslation();
  const description =
    transcription.state === 'transcribing'
      ? null
      : describeRecording(t, entry, transcription.state);

  const footer = (
    <>
      {description && <Button label={description.retryLabel} onPress={transcription.retry} />}
      <Button
        label={t('entries.typeInstead')}
        icon={Keyboard}
        variant="secondary"
        onPress={onTypeInstead}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <EntryCaption entry={entry} />
      {entry.audioPath && (
        <AudioPlayback fileName={entry.audioPath} durationSeconds={entry.durationSeconds} />
      )}
      {description ? (
        <CenteredMessage
          icon={AudioLines}
          title={description.title}
          message={description.message}
        />
      ) : (
        <CenteredMessage isBusy title={t('entries.transcribing')} />
      )}
      <HelpLink />
    </ScrollScreen>
  );
}

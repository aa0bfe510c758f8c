import type { Entry } from '@sotto/shared';
import { useState, type ReactElement } from 'react';

import { EntryEditor } from './EntryEditor';
import { EntryHeader } from './EntryHeader';
import { RecordingDetail } from './RecordingDetail';
import type { Transcription } from './transcription';

interface EntryDetailProps {
  entry: Entry;
  transcription: Transcription;
  onDelete: () => void;
}

export function EntryDetail({ entry, transcription, onDelete }: EntryDetailProps): ReactElement {
  const [isTypingInstead, setIsTypingInstead] = useState(false);
  const header = <EntryHeader entry={entry} onDelete={onDelete} />;

  if (entry.status === 'ready' || isTypingInstead)
    return <EntryEditor entry={entry} header={header} />;
  return (
    <RecordingDetail
      entry={entry}
      transcription={transcription}
      header={header}
      onTypeInstead={() => setIsTypingInstead(true)}
    />
  );
}

import type { Entry } from '@sotto/shared';
import type { ReactElement } from 'react';

import { Entrance } from '@/components';
import { EntryCard, RecordingCard } from '@/features/entries';
import { useTranscription } from '@/features/recording';

export function DayEntry({ entry }: { entry: Entry }): ReactElement {
  // The list recycles a row for other entries as it scrolls, and only a new row slides in.
  return (
    <Entrance>
      {entry.status === 'ready' ? (
        <EntryCard entry={entry} />
      ) : (
        <UntranscribedEntry entry={entry} />
      )}
    </Entrance>
  );
}

function UntranscribedEntry({ entry }: { entry: Entry }): ReactElement {
  return <RecordingCard entry={entry} transcription={useTranscription(entry.id)} />;
}

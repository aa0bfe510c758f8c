import type { ReactElement } from 'react';

import { QueryFallback, Sheet } from '@/components';
import { useRecordQuery } from '@/runtime';
import { readDraft } from '@/storage/draft';
import { DRAFT_QUERY_KEY, NoteForm } from './NoteForm';

interface TypeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TypeSheet({ isOpen, onClose }: TypeSheetProps): ReactElement {
  // `NoteForm` updates this query itself, so a draft outlives the sheet even if the disk is full.
  const draft = useRecordQuery({ queryKey: DRAFT_QUERY_KEY, keyPrefixes: [], read: readDraft });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} hasScrollingField>
      {draft.data === undefined ? (
        <QueryFallback query={draft} />
      ) : (
        <NoteForm initialText={draft.data} onSaved={onClose} />
      )}
    </Sheet>
  );
}

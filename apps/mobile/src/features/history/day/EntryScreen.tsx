import { dayKeySchema } from '@sotto/shared';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import {
  NavigationBar,
  NotFoundScreen,
  QueryFallback,
  ScrollScreen,
  useNavigateBack,
} from '@/components';
import { deleteEntry, EntryDetail, useDayEntries } from '@/features/entries';
import { useTranscription } from '@/features/recording';
import { useRecordMutation, useRuntime } from '@/runtime';
import type { EntryReference } from '@/storage/entries';

export function EntryScreen(): ReactElement {
  const { dayKey, id } = useLocalSearchParams<{ dayKey: string; id: string }>();
  if (!dayKeySchema.safeParse(dayKey).success) return <NotFoundScreen />;
  return <StoredEntry dayKey={dayKey} id={id} />;
}

function StoredEntry(reference: EntryReference): ReactElement {
  const navigateBack = useNavigateBack();
  const runtime = useRuntime();
  const query = useDayEntries(reference.dayKey);
  const entry = query.data?.entries.find(({ id }) => id === reference.id);
  const transcription = useTranscription(reference.id);
  const deleteMutation = useRecordMutation(() => deleteEntry(runtime, reference));
  const isDeleted = deleteMutation.isSuccess;

  // Leaves after the editor has unmounted, so that it does not ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted, navigateBack]);

  if (entry && !isDeleted) {
    return (
      <EntryDetail
        entry={entry}
        transcription={transcription}
        onDelete={() => deleteMutation.mutate()}
      />
    );
  }
  if (query.isSuccess && deleteMutation.isIdle) return <NotFoundScreen />;
  return (
    <ScrollScreen header={<NavigationBar />}>
      {!query.isSuccess && <QueryFallback query={query} />}
    </ScrollScreen>
  );
}

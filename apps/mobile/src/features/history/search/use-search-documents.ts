import type { Entry, SearchDocument } from '@sotto/shared';
import { useQuery } from '@tanstack/react-query';

import { createRecordQuery, useRuntime } from '@/runtime';
import { ENTRY_PREFIX, readAllReadyEntries } from '@/storage/entries';
import { prepareSearchDocuments } from './search-documents';

interface SearchDocumentsQuery {
  /** Undefined after a failed read too, because the previous documents may hold deleted words. */
  documents: SearchDocument<Entry>[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useSearchDocuments(): SearchDocumentsQuery {
  const { store } = useRuntime();
  const { data, isError, refetch } = useQuery({
    ...createRecordQuery(store, {
      queryKey: ['searchDocuments'],
      keyPrefixes: [ENTRY_PREFIX],
      read: async () => prepareSearchDocuments(await readAllReadyEntries(store)),
    }),
    // Structural sharing would compare every field of the whole diary after each change.
    structuralSharing: false,
    // The next visit must not start from documents that have changed since.
    gcTime: 0,
  });
  return { documents: isError ? undefined : data, isError, refetch };
}

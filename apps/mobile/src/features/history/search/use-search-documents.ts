import type { Entry, SearchDocument } from '@sotto/shared';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useAllEntries } from '@/runtime';
import { prepareSearchDocuments } from './search-documents';

interface SearchDocumentsQuery {
  /** Undefined while the diary is read again too, so that deleted words are never shown. */
  documents: SearchDocument<Entry>[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useSearchDocuments(): SearchDocumentsQuery {
  const { data: entries, dataUpdatedAt, isFetching, isError, refetch } = useAllEntries();
  const { data: documents } = useQuery({
    // The time of the read stands for `entries`, which are too many to hash.
    queryKey: ['searchDocuments', dataUpdatedAt],
    queryFn: entries ? () => prepareSearchDocuments(entries) : skipToken,
    structuralSharing: false,
    gcTime: 0,
  });
  return { documents: isFetching || isError ? undefined : documents, isError, refetch };
}

import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { presentToast } from '@/components';
import type { RecordStore } from '@/storage/record-store';
import { useRuntime } from './runtime-context';

interface RecordQueryOptions<Data> {
  queryKey: QueryKey;
  /** `read` runs again whenever a record whose key starts with one of these changes. */
  keyPrefixes: readonly string[];
  read: (store: RecordStore) => Data | Promise<Data>;
  /** Keeps the previous key's data on screen while the next loads. */
  keepsPreviousData?: boolean;
}

/** Reads from the store, and stays current as it changes. */
export function useRecordQuery<Data>(options: RecordQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useRuntime();
  return useQuery({
    queryKey: options.queryKey,
    queryFn: () => options.read(store),
    meta: { keyPrefixes: options.keyPrefixes },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Writes to the store, and tells the user if that fails. */
export function useRecordMutation<Input = void>(
  write: (store: RecordStore, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { store } = useRuntime();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => write(store, input),
    onError: () => presentToast(t('errors.saveFailed')),
  });
}

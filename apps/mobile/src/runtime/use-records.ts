import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { presentToast } from '@/components';
import type { RecordStore } from '@/storage/record-store';
import { createRecordQuery, type RecordRead } from './record-queries';
import { useRuntime } from './runtime-context';

interface RecordQueryOptions<Data> extends RecordRead<Data> {
  /** Keeps the previous key's data on screen while the next loads. */
  keepsPreviousData?: boolean;
}

/** Reads from the store, and stays current as it changes. */
export function useRecordQuery<Data>(options: RecordQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useRuntime();
  return useQuery({
    ...createRecordQuery(store, options),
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

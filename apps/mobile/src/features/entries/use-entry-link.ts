import { getTimestampClockTime, type Entry } from '@sotto/shared';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/i18n';

/** The spoken label and the action of a control that opens `entry`. */
export function useEntryLink(
  entry: Entry,
  summary: string,
): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const time = useDateFormat().formatClockTime(getTimestampClockTime(entry.createdAt));
  const origin = t(entry.source === 'voice' ? 'entries.spokenAt' : 'entries.typedAt', { time });
  return {
    label: `${origin}. ${summary}`,
    onPress: () => router.navigate(`/entry/${entry.dayKey}/${entry.id}`),
  };
}

import { buildSearchSnippet, getTimestampClockTime, type DayKey, type Entry } from '@sotto/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Card } from '@/components';
import { EntryCaption } from '@/features/entries';
import { useDateFormat } from '@/i18n';
import { joinSegments } from '../excerpt';
import { HighlightedText } from '../HighlightedText';

interface SearchResultCardProps {
  entry: Entry;
  query: string;
  currentDayKey: DayKey;
}

export const SearchResultCard = memo(function SearchResultCard({
  entry,
  query,
  currentDayKey,
}: SearchResultCardProps): ReactElement {
  const { formatDay, formatClockTime } = useDateFormat();
  const date = formatDay(entry.dayKey, 'dayMonth', currentDayKey);
  const time = formatClockTime(getTimestampClockTime(entry.createdAt));
  const snippet = buildSearchSnippet(entry.text, query);

  return (
    <Card
      action={{
        label: [date, time, joinSegments(snippet)].join(', '),
        onPress: () => router.navigate(`/entry/${entry.dayKey}/${entry.id}`),
      }}
    >
      <EntryCaption entry={entry} detail={date} />
      <HighlightedText segments={snippet} />
    </Card>
  );
});

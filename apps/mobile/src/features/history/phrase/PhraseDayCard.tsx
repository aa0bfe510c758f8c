import type { DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Skeleton, Text } from '@/components';
import { useDateFormat } from '@/i18n';
import { useRecordQuery } from '@/runtime';
import { getDayEntriesPrefix, readDayEntries } from '@/storage/entries';
import { joinSegments } from '../excerpt';
import { HighlightedText } from '../HighlightedText';
import { findPhrasePassage } from './phrase-passage';

interface PhraseDayCardProps {
  dayKey: DayKey;
  currentDayKey: DayKey;
  phrase: string;
}

export function PhraseDayCard({ dayKey, currentDayKey, phrase }: PhraseDayCardProps): ReactElement {
  const { t } = useTranslation();
  const date = useDateFormat().formatDay(dayKey, 'weekdayDayMonth', currentDayKey);
  const passageQuery = useRecordQuery({
    queryKey: ['phrasePassage', dayKey, phrase],
    keyPrefixes: [getDayEntriesPrefix(dayKey)],
    read: async (store) => findPhrasePassage(await readDayEntries(store, dayKey), phrase),
  });
  const { data: passage, isPending, isError } = passageQuery;
  const fallbackText = t(isError ? 'history.unreadableDay' : 'history.phrase.changed');
  const label = isPending ? date : `${date}, ${passage ? joinSegments(passage) : fallbackText}`;

  return (
    <Callout
      icon={Calendar}
      title={date}
      action={{ label, onPress: () => router.navigate(`/day/${dayKey}`) }}
    >
      {isPending && <Skeleton />}
      {passage && <HighlightedText segments={passage} />}
      {!isPending && !passage && <Text color="textMuted">{fallbackText}</Text>}
    </Callout>
  );
}

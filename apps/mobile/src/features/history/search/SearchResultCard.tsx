import { buildSearchSnippet, getTimestampClockTime, type DayKey, type Entry } from '@sotto/shared';
import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components';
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
  const date = formatDay(entry.dayKey, 'weekdayDayMonth', currentDayKey);
  const time = formatClockTime(getTimestampClockTime(entry.createdAt));
  const snippet = buildSearchSnippet(entry.text, query);

  return (
    <Card
      action={{
        label: [date, time, joinSegments(snippet)].join(', '),
        onPress: () => router.push(`/entry/${entry.dayKey}/${entry.id}`),
      }}
    >
      <View style={styles.captionRow}>
        <Icon glyph={entry.source === 'voice' ? Mic : Keyboard} size={14} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {`${date} · ${time}`}
        </Text>
      </View>
      <HighlightedText segments={snippet} />
    </Card>
  );
});

const styles = StyleSheet.create({
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flex: 1 },
});

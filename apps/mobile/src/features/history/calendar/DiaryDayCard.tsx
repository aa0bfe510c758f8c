import { listReadyEntries, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text } from '@/components';
import { getDayOfMonth, useDateFormat } from '@/i18n';
import { useRecordQuery } from '@/runtime';
import { getDayEntriesPrefix, readDayEntries } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';
import { buildExcerpt } from '../excerpt';
import { describeDiaryDay } from './describe-day';
import type { DiaryDay } from './diary-days';

interface DayPreview {
  /** Null when no entry has text. */
  excerpt: string | null;
  recordingCount: number;
}

async function readDayPreview(store: RecordStore, dayKey: DayKey): Promise<DayPreview> {
  const entries = await readDayEntries(store, dayKey);
  const [firstEntry] = listReadyEntries(entries);
  return {
    excerpt: firstEntry ? buildExcerpt(firstEntry.text) : null,
    recordingCount: entries.filter(({ status }) => status !== 'ready').length,
  };
}

/** Reads its own day, so that a list reads only the rows that it mounts. */
export function DiaryDayCard({ day }: { day: DiaryDay }): ReactElement {
  const { dayKey } = day;
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { data: preview, isPending } = useRecordQuery({
    queryKey: ['dayPreview', dayKey],
    keyPrefixes: [getDayEntriesPrefix(dayKey)],
    read: (store) => readDayPreview(store, dayKey),
  });

  function getPreviewText(): string {
    if (preview?.excerpt) return preview.excerpt;
    if (preview?.recordingCount) {
      return t('history.calendar.recordingOnly', { count: preview.recordingCount });
    }
    return t(day.entryCount === 0 ? 'history.calendar.reflectionOnly' : 'history.unreadableDay');
  }

  const captionParts = describeDiaryDay(t, day);
  const labelParts = [
    formatDay(dayKey, 'weekdayDayMonth'),
    ...captionParts,
    ...(isPending ? [] : [getPreviewText()]),
  ];

  return (
    <Card
      action={{ label: labelParts.join(', '), onPress: () => router.push(`/day/${dayKey}`) }}
      style={styles.card}
    >
      <View style={styles.date}>
        <Text variant="overline" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDay(dayKey, 'weekdayShort')}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getDayOfMonth(dayKey)}
        </Text>
      </View>
      <View style={styles.body}>
        {isPending ? (
          <Skeleton />
        ) : (
          <Text
            variant={preview?.excerpt ? 'bodySerif' : 'body'}
            color={preview?.excerpt ? 'text' : 'textMuted'}
            numberOfLines={2}
          >
            {getPreviewText()}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {captionParts.join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  date: { minWidth: 36, alignItems: 'center', paddingTop: SPACING.xs },
  body: { flex: 1, gap: SPACING.xs },
});

import { listReadyEntries } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text } from '@/components';
import { useDayEntries } from '@/features/entries';
import { getDayOfMonth, useDateFormat } from '@/i18n';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';
import { buildExcerpt } from '../excerpt';
import { describeDiaryDay } from './describe-day';
import type { DiaryDay } from './diary-days';

/** Reads its own day, so that a list reads only the rows that it mounts. */
export function DiaryDayCard({ day }: { day: DiaryDay }): ReactElement {
  const { dayKey } = day;
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { data, isPending } = useDayEntries(dayKey);
  const entries = data?.entries ?? [];
  const [firstEntry] = listReadyEntries(entries);
  const previewText = firstEntry ? buildExcerpt(firstEntry.text) : describeMissingText();

  function describeMissingText(): string {
    if (entries.length > 0) return t('history.calendar.recordingOnly', { count: entries.length });
    return t(day.entryCount === 0 ? 'history.calendar.reflectionOnly' : 'history.unreadableDay');
  }

  const weekday = formatDay(dayKey, 'weekdayShort');
  const captionParts = describeDiaryDay(t, day);
  const labelParts = [
    formatDay(dayKey, 'weekdayDayMonth'),
    ...captionParts,
    ...(isPending ? [] : [previewText]),
  ];

  return (
    <Card
      action={{ label: labelParts.join(', '), onPress: () => router.navigate(`/day/${dayKey}`) }}
      style={styles.card}
    >
      <View style={styles.date}>
        <Text variant="overline" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {weekday}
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
            variant={firstEntry ? 'bodySerif' : 'body'}
            color={firstEntry ? 'text' : 'textMuted'}
            numberOfLines={2}
          >
            {previewText}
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

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { DayKey, Entry } from '@sotto/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner, CardSeparator, LIST_CONTENT_STYLE, QueryFallback } from '@/components';
import { SessionCard, useIsDayInCrisis } from '@/features/coaching';
import { useDayEntries } from '@/features/entries';
import { CrisisNotice } from '@/features/safety';
import { SPACING } from '@/theme';
import { DayEntry } from './DayEntry';

interface DayListProps {
  dayKey: DayKey;
  /** Above the session and the entries. */
  header?: ReactNode;
  /** Below the entries. */
  footer?: ReactNode;
  /** In place of the entries and the footer, when the day has no entry. */
  emptyContent: ReactNode;
}

/** A day's crisis notice, session and entries. */
export function DayList({ dayKey, header, footer, emptyContent }: DayListProps): ReactElement {
  const { t } = useTranslation();
  const query = useDayEntries(dayKey);
  const { entries = [], damagedEntryCount = 0 } = query.data ?? {};
  const isInCrisis = useIsDayInCrisis(dayKey);
  const listRef = useRef<FlashListRef<Entry>>(null);
  const previousEntryCount = useRef(0);

  useEffect(() => {
    const hasNewEntry =
      previousEntryCount.current > 0 && entries.length > previousEntryCount.current;
    previousEntryCount.current = entries.length;
    // The crisis notice is at the top, and matters more than the entry that raised it.
    if (isInCrisis) listRef.current?.scrollToOffset({ offset: 0, animated: true });
    else if (hasNewEntry) {
      void listRef.current?.scrollToIndex({
        index: entries.length - 1,
        viewPosition: 0.8,
        animated: true,
      });
    }
  }, [entries.length, isInCrisis]);

  const notices = (
    <>
      {isInCrisis && <CrisisNotice />}
      {header}
      <SessionCard dayKey={dayKey} />
      {damagedEntryCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message={t('entries.damaged', { count: damagedEntryCount })}
        />
      )}
    </>
  );

  if (entries.length === 0 || query.isError) {
    return (
      <ScrollView contentContainerStyle={[LIST_CONTENT_STYLE, styles.stack, styles.empty]}>
        {notices}
        {query.isSuccess ? emptyContent : <QueryFallback query={query} />}
      </ScrollView>
    );
  }
  // An empty view at the edge of each stack turns its gap into a margin, only when it has content.
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <DayEntry entry={item} />}
      ItemSeparatorComponent={CardSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={
        <View style={styles.stack}>
          {notices}
          <View />
        </View>
      }
      ListFooterComponent={
        <View style={styles.stack}>
          <View />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  empty: { flexGrow: 1 },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { searchEntries, type Entry, type SearchDocument } from '@sotto/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardSeparator,
  CenteredMessage,
  Text,
  useAnnouncement,
  useEdgeListStyle,
} from '@/components';
import { useCurrentDayKey } from '@/runtime';
import { SPACING } from '@/theme';
import { SearchResultCard } from './SearchResultCard';
import { SearchStateView } from './SearchStateView';

const PAGE_SIZE = 50;

interface SearchResultsProps {
  documents: SearchDocument<Entry>[];
  query: string;
}

/** Memoized, so that a keystroke renders the field alone and the search waits for `query`. */
export const SearchResults = memo(function SearchResults({
  documents,
  query,
}: SearchResultsProps): ReactElement {
  const listStyle = useEdgeListStyle();
  const { t } = useTranslation();
  const currentDayKey = useCurrentDayKey();
  const listRef = useRef<FlashListRef<Entry>>(null);
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;

  const matches = searchEntries({ documents, query, limit: limit + 1 });
  const hasNextPage = matches.length > limit;
  const countText = hasNextPage
    ? t('history.search.moreResults', { count: limit })
    : t('common.entryCount', { count: matches.length });
  useAnnouncement(matches.length > 0 ? countText : t('history.search.noResultsTitle'));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (matches.length === 0) {
    return (
      <SearchStateView>
        <CenteredMessage
          icon={SearchX}
          title={t('history.search.noResultsTitle')}
          message={t('history.search.noResultsMessage')}
        />
      </SearchStateView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={matches.slice(0, limit)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SearchResultCard entry={item} query={query} currentDayKey={currentDayKey} />
      )}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={listStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default the list would follow a row that also matches the next query.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && setPaging({ query, limit: limit + PAGE_SIZE })}
      ListHeaderComponent={
        <Text variant="overline" color="textMuted" style={styles.count}>
          {countText}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  count: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

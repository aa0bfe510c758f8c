import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardSeparator,
  NavigationBar,
  NotFoundScreen,
  PageTitle,
  QueryFallback,
  Screen,
  ScrollScreen,
  useEdgeListStyle,
} from '@/components';
import { useCurrentDayKey, useRecordQuery } from '@/runtime';
import { getSessionKey, readSession } from '@/storage/sessions';
import { SPACING } from '@/theme';
import { PhraseDayCard } from './PhraseDayCard';

export function PhraseScreen(): ReactElement {
  const listStyle = useEdgeListStyle();
  const { dayKey, index = '0' } = useLocalSearchParams<{ dayKey: string; index?: string }>();
  const { t } = useTranslation();
  const currentDayKey = useCurrentDayKey();
  const phraseQuery = useRecordQuery({
    queryKey: ['recurringPhrase', dayKey, index],
    keyPrefixes: [getSessionKey(dayKey)],
    read: async (store) =>
      (await readSession(store, dayKey))?.recurringPhrases[Number(index)] ?? null,
  });
  const phrase = phraseQuery.data;

  if (phrase === null) return <NotFoundScreen />;
  if (phrase === undefined) {
    return (
      <ScrollScreen header={<NavigationBar />}>
        <QueryFallback query={phraseQuery} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={<NavigationBar />}>
      <FlashList
        data={[...phrase.dayKeys].reverse()}
        keyExtractor={(item) => item}
        renderItem={({ item }) => (
          <PhraseDayCard dayKey={item} currentDayKey={currentDayKey} phrase={phrase.text} />
        )}
        ItemSeparatorComponent={CardSeparator}
        contentContainerStyle={listStyle}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <PageTitle
            overline={t('history.phrase.overline')}
            title={t('history.phrase.title', { phrase: phrase.text })}
            subtitle={t('history.phrase.dayCount', { count: phrase.dayKeys.length })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg },
});

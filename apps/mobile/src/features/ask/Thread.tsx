import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useDisclosure } from '@/components';
import { ReportSheet } from '@/features/safety';
import { useCurrentDayKey } from '@/runtime';
import { SPACING } from '@/theme';
import { ExchangeRow } from './ExchangeRow';
import type { Exchange } from './exchanges';
import type { Answering } from './use-answering';

interface ThreadProps {
  exchanges: Exchange[];
  answering: Answering;
  /** Shown after the last exchange. */
  notice: ReactElement | null;
}

/** Oldest first and not inverted, so that the screen reader follows the conversation's order. */
export function Thread({ exchanges, answering, notice }: ThreadProps): ReactElement {
  const currentDayKey = useCurrentDayKey();
  const report = useDisclosure();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const activeIndex = exchanges.findIndex(({ id }) => id === answering.questionId);
  const activeAnswerId = exchanges[activeIndex]?.answer?.id;
  const hasNotice = notice !== null;

  // Scrolls to the question rather than to the end, so that a long answer is read from its start.
  useEffect(() => {
    if (activeIndex >= 0)
      void listRef.current?.scrollToIndex({ index: activeIndex, animated: true });
  }, [activeIndex, activeAnswerId, answering.isPending]);

  useEffect(() => {
    if (hasNotice) listRef.current?.scrollToEnd();
  }, [hasNotice]);

  // The keyboard shortens the list, which would hide the answer that a follow-up is about.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        listRef.current?.scrollToEnd(),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={exchanges}
        initialScrollIndex={exchanges.length - 1}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ExchangeRow
            exchange={item}
            answering={answering}
            currentDayKey={currentDayKey}
            onReport={report.open}
          />
        )}
        ListFooterComponent={notice}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ReportSheet kind="answer" isOpen={report.isOpen} onClose={report.close} />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.gutter } });

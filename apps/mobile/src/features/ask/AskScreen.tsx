import { useFocusEffect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner, LIST_CONTENT_STYLE, PageTitle, QueryFallback, Screen } from '@/components';
import { CrisisNotice } from '@/features/safety';
import { useIsOnline, useRecordMutation, useRecordQuery, useRuntime } from '@/runtime';
import { ASK_MESSAGE_PREFIX, clearAskMessages, readAskMessages } from '@/storage/ask-messages';
import { preloadDiary } from './answer-question';
import { EmptyThread } from './EmptyThread';
import { groupExchanges } from './exchanges';
import { QuestionBox } from './QuestionBox';
import { Thread } from './Thread';
import { ThreadMenu } from './ThreadMenu';
import { useAnswering } from './use-answering';
import { useQuestionSubmission } from './use-question-submission';

export function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const isOnline = useIsOnline();
  const thread = useRecordQuery({
    queryKey: ['askThread'],
    keyPrefixes: [ASK_MESSAGE_PREFIX],
    read: async () => groupExchanges(await readAskMessages(store)),
  });
  const clearThread = useRecordMutation(clearAskMessages);
  const answering = useAnswering();
  const { submitQuestion, unsavedQuestion } = useQuestionSubmission((question) =>
    answering.requestAnswer({ question, scope: 'matching' }),
  );
  const exchanges = thread.isError ? undefined : thread.data;
  const notice = unsavedQuestion?.isCrisis ? <CrisisNotice /> : null;

  useFocusEffect(useCallback(() => void preloadDiary(store), [store]));

  function handleSubmit(text: string, clearText?: () => void): void {
    if (answering.isPending) return;
    // On a small phone the keyboard would cover the answer, or the crisis notice.
    Keyboard.dismiss();
    submitQuestion(text, clearText);
  }

  function handleClear(): void {
    clearThread.mutate(undefined, { onSuccess: answering.reset });
  }

  return (
    <Screen
      isTab
      header={
        <PageTitle
          overline={t('ask.overline')}
          title={t('ask.title')}
          trailing={exchanges && exchanges.length > 0 && <ThreadMenu onClear={handleClear} />}
        />
      }
      footer={
        <>
          {!isOnline && (
            <Banner
              icon={CloudOff}
              message={t('errors.call.offline')}
              tone={unsavedQuestion ? 'danger' : 'muted'}
            />
          )}
          <QuestionBox isWaiting={answering.isPending || !exchanges} onSubmit={handleSubmit} />
        </>
      }
    >
      {!exchanges && (
        <View style={[LIST_CONTENT_STYLE, styles.fallback]}>
          <QueryFallback query={thread} />
        </View>
      )}
      {exchanges?.length === 0 && <EmptyThread notice={notice} onSuggestionPress={handleSubmit} />}
      {exchanges && exchanges.length > 0 && (
        <Thread exchanges={exchanges} answering={answering} notice={notice} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fallback: { flex: 1 } });

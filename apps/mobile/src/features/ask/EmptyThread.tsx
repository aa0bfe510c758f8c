import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  CenteredMessage,
  Icon,
  LIST_CONTENT_STYLE,
  QueryFallback,
  Text,
  useNavigateToDiary,
} from '@/components';
import { useDateFormat } from '@/i18n';
import { useCurrentDayKey, useProfile, useRuntime } from '@/runtime';
import { ENTRY_PREFIX } from '@/storage/entries';
import { SESSION_PREFIX } from '@/storage/sessions';
import { SPACING } from '@/theme';
import { readSuggestions } from './suggestions';

interface EmptyThreadProps {
  /** Shown in place of the suggestions. */
  notice: ReactNode;
  onSuggestionPress: (question: string) => void;
}

export function EmptyThread({ notice, onSuggestionPress }: EmptyThreadProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
    >
      {notice ?? <Suggestions onSuggestionPress={onSuggestionPress} />}
    </ScrollView>
  );
}

function Suggestions({ onSuggestionPress }: Omit<EmptyThreadProps, 'notice'>): ReactElement {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const { lang } = useProfile();
  const { formatDay } = useDateFormat();
  const navigateToDiary = useNavigateToDiary();
  const referenceDayKey = useCurrentDayKey();
  const suggestions = useQuery({
    queryKey: ['askSuggestions', referenceDayKey, lang],
    queryFn: () =>
      readSuggestions(store, {
        referenceDayKey,
        lang,
        weekStartsOn: services.system.getLocale().weekStartsOn,
        formatMonth: (dayKey) => formatDay(dayKey, 'monthYear'),
      }),
    meta: { keyPrefixes: [ENTRY_PREFIX, SESSION_PREFIX] },
    subscribed: useIsFocused(),
  });

  if (suggestions.data === undefined) return <QueryFallback query={suggestions} />;
  if (suggestions.data === null) {
    return (
      <CenteredMessage title={t('ask.noEntriesTitle')} message={t('ask.noEntriesMessage')}>
        <Button label={t('ask.goToDiary')} onPress={navigateToDiary} />
      </CenteredMessage>
    );
  }
  return (
    <CenteredMessage title={t('ask.emptyTitle')} message={t('ask.emptyMessage')}>
      {suggestions.data.map((question) => (
        <Card
          key={question}
          action={{ label: question, onPress: () => onSuggestionPress(question) }}
          style={styles.suggestion}
        >
          <Text variant="bodySerif" style={styles.question}>
            {question}
          </Text>
          <Icon glyph={ArrowUpRight} size={18} color="accentText" />
        </Card>
      ))}
    </CenteredMessage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 0 },
  suggestion: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  question: { flex: 1 },
});

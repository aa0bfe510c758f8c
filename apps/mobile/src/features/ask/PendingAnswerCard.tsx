import { CREDIT_COSTS, type AskMessage } from '@sotto/shared';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Logo, Text, useAnnouncement } from '@/components';
import { useCostLabel } from '@/features/credits';
import { describeCallError } from '@/runtime';
import { SPACING } from '@/theme';
import { CoachCard } from './CoachCard';
import type { Answering } from './use-answering';

interface PendingAnswerCardProps {
  question: AskMessage;
  hasNoMatch: boolean;
  answering: Answering;
}

/** Stands where the answer will be: the wait, the offer after a no-match, or Retry. */
export function PendingAnswerCard({
  question,
  hasNoMatch,
  answering,
}: PendingAnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const addCost = useCostLabel();
  const isLatestCall = answering.questionId === question.id;
  const isWaiting = isLatestCall && answering.isPending;
  const errorMessage = isLatestCall && answering.error ? describeCallError(answering.error) : null;
  useAnnouncement(isWaiting ? t('ask.waiting') : errorMessage);

  if (isWaiting) {
    return (
      <CoachCard>
        <View accessible role="progressbar" aria-label={t('ask.waiting')} style={styles.waiting}>
          <Logo width={48} isAnimated />
          <Text color="textMuted" style={styles.waitingText}>
            {t('ask.waiting')}
          </Text>
        </View>
      </CoachCard>
    );
  }
  return (
    <CoachCard>
      {hasNoMatch && <Text variant="bodySerif">{t('ask.noMatch')}</Text>}
      <Text color={errorMessage ? 'dangerText' : 'textMuted'}>
        {errorMessage ?? t(hasNoMatch ? 'ask.noMatchDetail' : 'ask.unanswered')}
      </Text>
      <Button
        label={
          hasNoMatch ? addCost(t('ask.lookAcrossRecent'), CREDIT_COSTS.ask) : t('common.retry')
        }
        icon={hasNoMatch ? undefined : RotateCw}
        variant="secondary"
        isCompact
        isDisabled={answering.isPending}
        onPress={() =>
          answering.requestAnswer({ question, scope: hasNoMatch ? 'recent' : 'matching' })
        }
      />
    </CoachCard>
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  waitingText: { flex: 1 },
});

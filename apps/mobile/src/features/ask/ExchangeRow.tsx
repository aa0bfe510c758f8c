import type { DayKey } from '@sotto/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { CrisisNotice } from '@/features/safety';
import { SIZES, SPACING, useColors } from '@/theme';
import { AnswerCard } from './AnswerCard';
import { isNoMatch, type Exchange } from './exchanges';
import { PendingAnswerCard } from './PendingAnswerCard';
import type { Answering } from './use-answering';

interface ExchangeRowProps {
  exchange: Exchange;
  answering: Answering;
  currentDayKey: DayKey;
  onReport: () => void;
}

export function ExchangeRow({
  exchange: { question, answer },
  answering,
  currentDayKey,
  onReport,
}: ExchangeRowProps): ReactElement {
  const colors = useColors();
  const isAnswered = answer !== null && !isNoMatch(answer);

  return (
    <View style={styles.exchange}>
      {question && (
        <View style={[styles.question, { backgroundColor: colors.text }]}>
          <Text color="background" selectable>
            {question.text}
          </Text>
        </View>
      )}
      {(question?.isCrisis || answer?.isCrisis) && <CrisisNotice />}
      {isAnswered && (
        <AnswerCard answer={answer} currentDayKey={currentDayKey} onReport={onReport} />
      )}
      {!isAnswered && question && (
        <PendingAnswerCard question={question} hasNoMatch={answer !== null} answering={answering} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  question: {
    maxWidth: '86%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: SIZES.touchTarget / 2,
    borderBottomRightRadius: SPACING.xs,
  },
});

import type { AskMessage, DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, Icon, Text, Touchable } from '@/components';
import { AiLabel } from '@/features/safety';
import { useDateFormat } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { CoachCard } from './CoachCard';

interface AnswerCardProps {
  answer: AskMessage;
  currentDayKey: DayKey;
  onReport: () => void;
}

export function AnswerCard({ answer, currentDayKey, onReport }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();

  return (
    <CoachCard>
      <Text variant="bodySerif" selectable>
        {answer.text}
      </Text>
      {answer.citedDayKeys.length > 0 && (
        <ChipGroup>
          {answer.citedDayKeys.map((dayKey) => (
            <Chip
              key={dayKey}
              icon={Calendar}
              tone="accent"
              label={
                dayKey === currentDayKey
                  ? t('common.today')
                  : formatDay(dayKey, 'dayMonthShort', currentDayKey)
              }
              spokenLabel={t('ask.openDay', { date: formatDay(dayKey, 'dayMonth', currentDayKey) })}
              onPress={() => router.push(`/day/${dayKey}`)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={styles.footer}>
        <View style={styles.label}>
          <AiLabel />
        </View>
        <Touchable label={t('safety.report.action')} onPress={onReport} style={styles.report}>
          <Icon glyph={Flag} size={16} color="textMuted" />
        </Touchable>
      </View>
    </CoachCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  report: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
    marginRight: -SPACING.md,
  },
});

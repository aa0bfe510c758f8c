import { countDaysBetween, type AskMessage, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, Icon, Text, Touchable } from '@/components';
import { useDateFormat } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { CoachCard } from './CoachCard';

const MAX_DAYS_WITHOUT_YEAR = 180;

interface AnswerCardProps {
  answer: AskMessage;
  currentDayKey: DayKey;
  onReport: () => void;
}

export function AnswerCard({ answer, currentDayKey, onReport }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();

  function formatChipDay(dayKey: DayKey): string {
    if (dayKey === currentDayKey) return t('common.today');
    const isRecent = countDaysBetween(dayKey, currentDayKey) <= MAX_DAYS_WITHOUT_YEAR;
    return formatDay(dayKey, 'dayMonthShort', isRecent ? dayKey : currentDayKey);
  }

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
              label={formatChipDay(dayKey)}
              spokenLabel={t('ask.openDay', { date: formatDay(dayKey, 'dayMonth', currentDayKey) })}
              onPress={() => router.navigate(`/day/${dayKey}`)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {t('ask.aiLabel')}
        </Text>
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

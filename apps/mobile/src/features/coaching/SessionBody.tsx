import { splitReflection, type Session } from '@sotto/shared';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout, Chip, ChipGroup, Entrance, PageTitle, Text } from '@/components';
import { AiLabel } from '@/features/safety';
import { useDateFormat } from '@/i18n';
import { useCurrentDayKey } from '@/runtime';
import { SPACING } from '@/theme';
import { ReflectionParagraph } from './ReflectionParagraph';

export function SessionBody({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const date = useDateFormat().formatDay(session.dayKey, 'weekdayDayMonth', useCurrentDayKey());
  const entryCount = t('common.entryCount', { count: session.entryIds.length });

  return (
    <>
      <PageTitle overline={`${date} · ${entryCount}`} title={t('coaching.title')} />
      <Entrance>
        <View style={styles.reflection}>
          {splitReflection(session.reflection, session.quotes).map((segments, index) => (
            <ReflectionParagraph
              key={index}
              segments={segments}
              variant="bodySerifLarge"
              selectable
            />
          ))}
        </View>
      </Entrance>
      {session.recurringPhrases.length > 0 && !session.isCrisis && (
        <Entrance index={1}>
          <ChipGroup>
            {session.recurringPhrases.map(({ text, dayKeys }, index) => (
              <Chip
                key={text}
                label={t('coaching.phrase', { phrase: text, count: dayKeys.length })}
                icon={Repeat}
                tone="accent"
                onPress={() => router.navigate(`/phrase/${session.dayKey}?index=${index}`)}
              />
            ))}
          </ChipGroup>
        </Entrance>
      )}
      <Entrance index={2}>
        <Callout tone="try" icon={Sprout} title={t('coaching.try')}>
          <Text variant="bodySerif">{session.tryItem}</Text>
        </Callout>
      </Entrance>
      <Entrance index={3}>
        <Callout tone="notice" icon={Eye} title={t('coaching.notice')}>
          <Text variant="bodySerif">{session.noticeItem}</Text>
        </Callout>
      </Entrance>
      <AiLabel />
    </>
  );
}

const styles = StyleSheet.create({
  reflection: { gap: SPACING.lg, marginBottom: SPACING.xs },
});

import { listReadyEntries, splitReflection, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Callout, Text } from '@/components';
import { isPromptedError } from '@/features/credits';
import { useDayEntries } from '@/features/entries';
import { describeCallError } from '@/runtime';
import { ReflectionParagraph } from './ReflectionParagraph';
import { useSession, useSessionGeneration } from './use-session';

/** A day's session above its entries: being written, failed or ready. Null if there is none. */
export function SessionCard({ dayKey }: { dayKey: DayKey }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession(dayKey).data;
  const entries = useDayEntries(dayKey).data?.entries ?? [];
  const { isPending, error } = useSessionGeneration(dayKey);
  const openSession = (): void => router.navigate(`/session/${dayKey}`);
  const calloutProps = { tone: 'accent', icon: Sunset, title: t('coaching.title') } as const;

  if (isPending) {
    return (
      <Callout
        {...calloutProps}
        action={{ label: t('coaching.waitingTitle'), onPress: openSession }}
      >
        <Text variant="bodySerif">{t('coaching.waitingTitle')}</Text>
      </Callout>
    );
  }
  if (!session) {
    if (!error || isPromptedError(error)) return null;
    return <Banner icon={TriangleAlert} message={describeCallError(error)} onPress={openSession} />;
  }

  const [firstParagraph = []] = splitReflection(session.reflection, session.quotes);
  const newEntryCount = listReadyEntries(entries).filter(
    ({ id }) => !session.entryIds.includes(id),
  ).length;
  const newEntries = newEntryCount > 0 && t('coaching.newEntries', { count: newEntryCount });
  const label = [t('coaching.title'), newEntries].filter(Boolean).join('. ');

  return (
    <Callout {...calloutProps} action={{ label, onPress: openSession }}>
      <ReflectionParagraph segments={firstParagraph} variant="bodySerif" numberOfLines={2} />
      {newEntries && (
        <Text variant="caption" color="accentText">
          {newEntries}
        </Text>
      )}
    </Callout>
  );
}

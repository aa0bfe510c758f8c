import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useAnnouncement } from '@/components';
import { formatMinutesAndSeconds } from '@/i18n';
import type { RecordingMonitor } from './recording-monitor';

const WARNING_SECONDS = 30;

export function RecordingTimer({ monitor }: { monitor: RecordingMonitor }): ReactElement {
  const { t } = useTranslation();
  const elapsedSeconds = useSyncExternalStore(monitor.subscribe, () =>
    Math.floor(monitor.progress.elapsedSeconds),
  );
  const remainingSeconds = monitor.maxSeconds - elapsedSeconds;
  const isNearLimit = remainingSeconds <= WARNING_SECONDS;
  const [elapsed, limit] = [
    formatMinutesAndSeconds(elapsedSeconds),
    formatMinutesAndSeconds(monitor.maxSeconds),
  ];
  useAnnouncement(isNearLimit ? t('recording.secondsLeft', { count: WARNING_SECONDS }) : null);

  return (
    <View accessible role="timer" aria-label={t('recording.elapsed', { elapsed, limit })}>
      <Text variant="timer" isCentered>
        {elapsed}
      </Text>
      <Text variant="caption" color={isNearLimit ? 'accentText' : 'textMuted'} isCentered>
        {isNearLimit
          ? t('recording.secondsLeft', { count: remainingSeconds })
          : t('recording.ofLimit', { limit })}
      </Text>
    </View>
  );
}

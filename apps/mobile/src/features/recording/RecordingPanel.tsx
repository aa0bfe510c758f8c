import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import { useBalance } from '@/features/credits';
import { RADII, SPACING, useColors } from '@/theme';
import { LevelMeter } from './LevelMeter';
import { MicrophoneButton } from './MicrophoneButton';
import type { RecordingMonitor } from './recording-monitor';
import { RecordingTimer } from './RecordingTimer';

interface RecordingPanelProps {
  monitor: RecordingMonitor;
  onStop: () => void;
  onCancel: () => void;
}

export function RecordingPanel({ monitor, onStop, onCancel }: RecordingPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const balance = useBalance();

  return (
    <View style={styles.panel}>
      <View style={styles.status}>
        <View style={[styles.statusDot, { backgroundColor: colors.dangerText }]} />
        <Text variant="overline" color="textMuted">
          {t('recording.listening')}
        </Text>
      </View>
      <RecordingTimer monitor={monitor} />
      <LevelMeter monitor={monitor} />
      <View style={styles.stop}>
        <View style={styles.controls}>
          <View style={styles.side}>
            <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
          </View>
          <MicrophoneButton label={t('recording.stop')} isRecording onPress={onStop} />
          <View style={styles.side} />
        </View>
        <Text variant="labelSmall" isCentered aria-hidden>
          {t('recording.stop')}
        </Text>
      </View>
      <View>
        {balance?.trialDaysLeft === 0 && (
          <Text variant="caption" color="accentText" isCentered>
            {t('recording.balance', { count: balance.credits })}
          </Text>
        )}
        <Text variant="caption" color="textMuted" isCentered>
          {t('recording.privacyNote')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.gutter, paddingTop: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  statusDot: { width: 8, height: 8, borderRadius: RADII.round },
  stop: { gap: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.gutter },
  side: { flex: 1 },
});

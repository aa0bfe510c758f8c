import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout, Card, PageTitle, Text } from '@/components';
import { SPACING, useIsCompactLayout } from '@/theme';
import { MicrophoneButton } from '../MicrophoneButton';
import { RecordingSheet } from '../RecordingSheet';
import { useRecordingControl } from '../use-recording-control';
import { PendingIntroCard } from './PendingIntroCard';
import { useIntro } from './use-intro';

const PROMPT_KEYS = ['promptLife', 'promptPeople', 'promptHope'] as const;

/** Shows the intro, or what to talk about, above the microphone. Goes inside a `ScrollScreen`. */
export function IntroPanel(): ReactElement {
  const { t } = useTranslation();
  const control = useRecordingControl('intro');
  const { introText, pendingRecordingId, hasIntro } = useIntro();
  const recordLabel = t(hasIntro ? 'recording.intro.recordAgain' : 'recording.intro.record');
  // Beneath the cards, a small screen would hide it.
  const isCompact = useIsCompactLayout();

  const microphone = (
    <View style={styles.record}>
      <MicrophoneButton label={recordLabel} onPress={control.start} />
      <Text variant="labelSmall" isCentered aria-hidden>
        {recordLabel}
      </Text>
    </View>
  );

  return (
    <>
      <PageTitle title={t('recording.intro.title')} subtitle={t('recording.intro.subtitle')} />
      {isCompact && microphone}
      {pendingRecordingId && !control.isOpen && (
        <PendingIntroCard recordingId={pendingRecordingId} />
      )}
      {introText && (
        <Callout icon={AudioLines} title={t('recording.intro.yourIntro')}>
          <Text variant="bodySerif">{introText}</Text>
        </Callout>
      )}
      {!hasIntro && (
        <Card tone="muted">
          {PROMPT_KEYS.map((key) => (
            <Text key={key} variant="bodySerif">
              {t(`recording.intro.${key}`)}
            </Text>
          ))}
        </Card>
      )}
      {!isCompact && microphone}
      <RecordingSheet control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  record: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
});

import type { Entry } from '@sotto/shared';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Coins from 'lucide-react-native/icons/coins';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Skeleton, Text, Touchable } from '@/components';
import { formatMinutesAndSeconds } from '@/i18n';
import { SPACING } from '@/theme';
import { EntryCaption } from './EntryCaption';
import { describeRecording, type Transcription, type WaitingReason } from './transcription';
import { useEntryLink } from './use-entry-link';

const ACTION_ICONS = {
  offline: RotateCw,
  retrying: RotateCw,
  needsCredits: Coins,
  needsApproval: AudioLines,
  needsConsent: Sparkles,
};

interface RecordingCardProps {
  entry: Entry;
  transcription: Transcription;
}

/** An entry that is not yet text. */
export function RecordingCard({ entry, transcription }: RecordingCardProps): ReactElement {
  const { state, retry } = transcription;
  if (state === 'transcribing') return <TranscribingCard entry={entry} />;
  return <WaitingCard entry={entry} reason={state} onRetry={retry} />;
}

function TranscribingCard({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card action={useEntryLink(entry, t('entries.transcribing'))}>
      <EntryCaption entry={entry} detail={t('entries.transcribing')} />
      <Skeleton />
    </Card>
  );
}

interface WaitingCardProps {
  entry: Entry;
  reason: WaitingReason;
  onRetry: () => void;
}

function WaitingCard({ entry, reason, onRetry }: WaitingCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, retryLabel } = describeRecording(t, entry, reason);
  const duration =
    entry.durationSeconds === null ? null : formatMinutesAndSeconds(entry.durationSeconds);

  return (
    <Card style={styles.card}>
      <Touchable {...useEntryLink(entry, `${title}. ${message}`)} style={styles.summary}>
        <EntryCaption entry={entry} detail={duration && t('entries.recorded', { duration })} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </Touchable>
      <Chip label={retryLabel} icon={ACTION_ICONS[reason]} tone="accent" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: SPACING.sm },
  texts: { gap: 2 },
});

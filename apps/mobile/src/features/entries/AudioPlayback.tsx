import { useQuery } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '@/components';
import { formatMinutesAndSeconds } from '@/i18n';
import { useServices } from '@/services';
import { RADII, SPACING, useColors } from '@/theme';

interface AudioPlaybackProps {
  fileName: string;
  /** Null for a recording that was recovered after a kill. */
  durationSeconds: number | null;
}

export function AudioPlayback({
  fileName,
  durationSeconds,
}: AudioPlaybackProps): ReactElement | null {
  const { audioFiles } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['audioUri', fileName],
    queryFn: () => audioFiles.getFileUri(fileName),
  });
  return uri ? <PlayerCard uri={uri} durationSeconds={durationSeconds} /> : null;
}

function PlayerCard(props: { uri: string; durationSeconds: number | null }): ReactElement {
  const { uri, durationSeconds } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { usePlayer } = useServices();
  const { isPlaying, positionSeconds, play, pause } = usePlayer(uri);
  const progress = durationSeconds ? Math.min(1, positionSeconds / durationSeconds) : 0;

  return (
    <Card style={styles.card}>
      <IconButton
        label={t(isPlaying ? 'entries.pause' : 'entries.play')}
        icon={isPlaying ? Pause : Play}
        variant="primary"
        onPress={isPlaying ? pause : play}
      />
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={{ flex: progress, backgroundColor: colors.accent }} />
      </View>
      <Text variant="caption" color="textMuted">
        {formatMinutesAndSeconds(
          isPlaying ? positionSeconds : (durationSeconds ?? positionSeconds),
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});

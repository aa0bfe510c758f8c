import { getTimestampClockTime, type Entry } from '@sotto/shared';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { useDateFormat } from '@/i18n';
import { SPACING } from '@/theme';

interface EntryCaptionProps {
  entry: Entry;
  detail?: string | null;
}

/** The microphone or keyboard icon and the time, above an entry's text. */
export function EntryCaption({ entry, detail }: EntryCaptionProps): ReactElement {
  const time = useDateFormat().formatClockTime(getTimestampClockTime(entry.createdAt));
  return (
    <View style={styles.caption}>
      <Icon glyph={entry.source === 'voice' ? Mic : Keyboard} size={14} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {detail ? `${time} · ${detail}` : time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flexShrink: 1 },
});

import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { RADII, SIZES, SPACING, useColors } from '@/theme';

const HALO_WIDTH = 7;

interface MicrophoneButtonProps {
  label: string;
  onPress: () => void;
  isRecording?: boolean;
}

export function MicrophoneButton({
  label,
  onPress,
  isRecording = false,
}: MicrophoneButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.halo, { backgroundColor: colors.accentHalo }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.accent }]}>
        {isRecording ? (
          <View style={[styles.stopSymbol, { backgroundColor: colors.onAccent }]} />
        ) : (
          <Icon glyph={Mic} size={32} color="onAccent" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: HALO_WIDTH, borderRadius: RADII.round },
  disc: {
    width: SIZES.microphone,
    height: SIZES.microphone,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  stopSymbol: { width: 26, height: 26, borderRadius: SPACING.sm },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING, useColors } from '@/theme';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_FRAMED_WINDOW_WIDTH = 760;

interface PhoneFrameProps {
  panel: ReactNode;
  children: ReactNode;
}

/**
 * In a wide window, shows the app at a phone's size with the dev panel beside it. In a narrow
 * one the app fills the window, and a long press on the top left corner opens the panel.
 */
export function PhoneFrame({ panel, children }: PhoneFrameProps): ReactElement {
  const colors = useColors();
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.window, { backgroundColor: colors.border }]}>
      <View style={isFramed ? styles.framedApp : StyleSheet.absoluteFill}>{children}</View>
      {isFramed && <View style={styles.sidePanel}>{panel}</View>}
      {!isFramed && isPanelOpen && (
        <ScrollView
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
          contentContainerStyle={styles.overlayPanel}
        >
          {panel}
        </ScrollView>
      )}
      {!isFramed && (
        <Pressable
          role="button"
          aria-label="Toggle the dev panel"
          onLongPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.corner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
  framedApp: { ...PHONE_SIZE, maxHeight: '96%', borderRadius: RADII.sheet, overflow: 'hidden' },
  sidePanel: { width: 280 },
  overlayPanel: { padding: SPACING.gutter, paddingTop: 120 },
  corner: { position: 'absolute', top: 0, left: 0, width: SPACING.gutter, height: 110 },
});

import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/theme';
import { METER_BAR_COUNT, type RecordingMonitor } from './recording-monitor';

const METER_HEIGHT = 96;
const BAR_WIDTH = 5;
const OLDEST_BAR_OPACITY = 0.25;

/** The last few seconds of sound, moving to the left and fading. */
export function LevelMeter({ monitor }: { monitor: RecordingMonitor }): ReactElement {
  const { accent } = useColors();
  const levels = useSyncExternalStore(monitor.subscribe, () => monitor.progress.levels);

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH,
            // Squaring separates syllables, which are close together on a decibel scale.
            height: BAR_WIDTH + level ** 2 * (METER_HEIGHT - BAR_WIDTH),
            borderRadius: RADII.round,
            backgroundColor: accent,
            opacity:
              OLDEST_BAR_OPACITY + ((1 - OLDEST_BAR_OPACITY) * (index + 1)) / METER_BAR_COUNT,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: 12,
  },
});

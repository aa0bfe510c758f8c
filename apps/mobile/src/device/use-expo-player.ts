import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';

import type { Player } from '@/services';

const END_TOLERANCE_SECONDS = 0.1;

export function useExpoPlayer(uri: string): Player {
  const player = useAudioPlayer(uri, { updateInterval: 250 });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    // A player that has finished stays at the end of the file.
    if (duration > 0 && currentTime >= duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: playing,
    positionSeconds: currentTime,
    play: () => void startPlayback(),
    pause: () => player.pause(),
  };
}

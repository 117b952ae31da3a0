import type * as Audio from 'expo-audio';
import type * as Haptics from 'expo-haptics';
import beep from '../../assets/beep.wav';
import type { Platform } from '../types/platform';

/** A cue that fails is dropped: the screen shows the change too. */
export function phoneCues(audio: typeof Audio, haptics: typeof Haptics): Platform['cues'] {
  let player: Audio.AudioPlayer | undefined;

  async function play(): Promise<void> {
    if (!player) {
      // Mixing takes no audio focus, so the paddler's music plays on.
      await audio.setAudioModeAsync({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      });
      player ??= audio.createAudioPlayer(beep);
    }
    await player.seekTo(0);
    player.play();
  }

  return {
    beep: () => void play().catch(() => undefined),
    vibrate: () =>
      void haptics.notificationAsync(haptics.NotificationFeedbackType.Error).catch(() => undefined),
  };
}

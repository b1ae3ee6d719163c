import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import error from '../../../assets/tones/error.wav';
import success from '../../../assets/tones/success.wav';
import warning from '../../../assets/tones/warning.wav';
import type { Signal } from './signal';

const tones = { success, warning, error };

const players: Partial<Record<Signal, AudioPlayer>> = {};

export async function playTone(signal: Signal): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  // On iOS a tone that closed the audio session on ending would cut the voice short.
  players[signal] ??= createAudioPlayer(tones[signal], { keepAudioSessionActive: true });
  await players[signal].seekTo(0);
  players[signal].play();
}

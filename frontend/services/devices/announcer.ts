import type { Language } from '@prumo/core/contracts/language';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Speech from 'expo-speech';
import errorTone from '../../assets/tones/error.wav';
import successTone from '../../assets/tones/success.wav';
import warningTone from '../../assets/tones/warning.wav';

export type Signal = 'success' | 'warning' | 'error';

/** None of these fails: a device with no voice, speaker or motor still takes punches. */
export interface Announcer {
  /** The next person's name comes `now`, cutting the last one short. A notice comes `next`. */
  speak(text: string, language: Language, when: 'now' | 'next'): void;
  playTone(signal: Signal): void;
  vibrate(signal: Signal): void;
}

const voices: Record<Language, string> = { pt: 'pt-BR', en: 'en-GB' };

const tones = { success: successTone, warning: warningTone, error: errorTone };

const vibrations = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

const players: Partial<Record<Signal, AudioPlayer>> = {};

async function play(signal: Signal) {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  // On iOS a tone that closed the audio session on ending would cut the voice short.
  players[signal] ??= createAudioPlayer(tones[signal], { keepAudioSessionActive: true });
  await players[signal].seekTo(0);
  players[signal].play();
}

async function say(text: string, language: Language, interrupts: boolean) {
  if (interrupts) await Speech.stop();
  Speech.speak(text, { language: voices[language] });
}

const ignoreFailure = (work: Promise<void>) => void work.catch(() => undefined);

export const announcer: Announcer = {
  speak: (text, language, when) => ignoreFailure(say(text, language, when === 'now')),
  playTone: (signal) => ignoreFailure(play(signal)),
  vibrate: (signal) => ignoreFailure(notificationAsync(vibrations[signal])),
};

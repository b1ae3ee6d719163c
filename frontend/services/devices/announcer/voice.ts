import type { SpeechOptions } from 'expo-speech';

export const voiceFor = (locale: string): Promise<SpeechOptions> =>
  Promise.resolve({ language: locale });

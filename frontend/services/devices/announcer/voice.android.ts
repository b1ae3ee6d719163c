import { getAvailableVoicesAsync, type SpeechOptions } from 'expo-speech';

/**
 * expo-speech takes all of `pt-BR` for a language's code, finds none, and speaks in the device's
 * own. So the language goes alone, and the accent comes from a voice that needs no network.
 */
export async function voiceFor(locale: string): Promise<SpeechOptions> {
  const voices = await getAvailableVoicesAsync().catch(() => []);
  const voice = voices.find(
    ({ language, identifier }) => language === locale && !identifier.endsWith('network'),
  );
  return { language: locale.slice(0, 2), voice: voice?.identifier };
}

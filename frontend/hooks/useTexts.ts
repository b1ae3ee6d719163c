import type { Texts, Translate } from '../locales/texts';
import { useLanguage } from '../stores/preferences';

export const useTexts = <Key extends string>(texts: Texts<Key>): Translate<Key> =>
  texts.in[useLanguage()];

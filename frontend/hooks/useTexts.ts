import type { Language } from '@prumo/core/contracts/language';
import { createContext, useContext } from 'react';
import type { Texts, Translate } from '../locales/texts';

/** The app follows i18next once, at its root. A subscription in each component made screens slow to open. */
export const TextLanguage = createContext<Language>('pt');

export const useTexts = <Key extends string>(texts: Texts<Key>): Translate<Key> =>
  texts.in[useContext(TextLanguage)];

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsOf, type Texts, type Translate } from '../locales/texts';

export function useTexts<Key extends string>({ namespace }: Texts<Key>): Translate<Key> {
  const { t } = useTranslation(namespace);
  return useCallback((key: string, values) => t(key, optionsOf(values)), [t]);
}

import { languages, type Language } from '@prumo/core/contracts/language';
import { recordOf } from '@prumo/core/record-of';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pt',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React renders the result as text, so escaping would show the entities.
  interpolation: { escapeValue: false },
});

type WithoutPlural<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;

type Values = Record<string, string | number>;

export type Translate<Key> = (key: Key, values?: Values) => string;

/** Kept apart from i18next's own options, so that a value may have any name. */
const optionsOf = (values: Values = {}) => ({
  replace: values,
  count: values.count as number | undefined,
});

export interface Texts<Key> {
  namespace: string;
  /** In the present language, for code outside components. Components call `useTexts`. */
  t: Translate<Key>;
  in: Record<Language, Translate<Key>>;
}

/**
 * One subject's texts, in both languages side by side. `{{name}}` takes a value, and the keys
 * `x_one` and `x_other` are the forms of `x` for a `count`.
 */
export function defineTexts<Key extends string>(
  namespace: string,
  entries: Record<Key, Record<Language, string>>,
): Texts<WithoutPlural<Key>> {
  for (const language of languages) {
    const bundle: Record<string, string> = {};
    for (const [key, text] of Object.entries<Record<Language, string>>(entries)) {
      bundle[key] = text[language];
      // The standard rule for Portuguese makes zero singular, but people say "0 pessoas".
      bundle[key.replace(/_other$/, '_zero')] ??= text[language];
    }
    i18n.addResourceBundle(language, namespace, bundle);
  }
  const translator = (lng?: Language) => (key: string, values?: Values) =>
    i18n.t(key, { lng, ns: namespace, ...optionsOf(values) });
  return { namespace, t: translator(), in: recordOf(languages, translator) };
}

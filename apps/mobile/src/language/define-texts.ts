import { languages, type Language } from '@insurance/domain/formats';
import { createInstance } from 'i18next';
import { useLanguage } from './language';

const i18next = createInstance();
// React escapes what it shows, so i18next must not.
void i18next.init({ resources: {}, initAsync: false, interpolation: { escapeValue: false } });

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type Translate<Key> = (
  key: WithoutPlural<Key>,
  values?: Record<string, string | number> & { count?: number },
) => string;

/**
 * Declares a feature's texts and gives the hook that reads them. A key that one language lacks is
 * a type error.
 */
export function defineTexts<Key extends string>(
  feature: string,
  texts: { en: Record<Key, string>; de: Record<NoInfer<Key>, string> },
) {
  const translators = {} as Record<Language, Translate<Key>>;
  for (const language of languages) {
    i18next.addResourceBundle(language, feature, texts[language]);
    translators[language] = (key, values) =>
      i18next.t(key as string, {
        lng: language,
        ns: feature,
        count: values?.count,
        replace: values,
      });
  }
  return function useTexts() {
    return translators[useLanguage()];
  };
}

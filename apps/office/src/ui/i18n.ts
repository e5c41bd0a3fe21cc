import { chooseLanguage, formats, type Language } from '@insurance/domain/formats';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const storageKey = 'office.language';

const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
void i18n.init({
  lng: chooseLanguage([localStorage.getItem(storageKey) ?? '', ...navigator.languages]),
  resources: {},
  // React escapes.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language) {
  localStorage.setItem(storageKey, language);
  void i18n.changeLanguage(language);
}

/** For text that is put together outside a component. */
export const currentLanguage = () => chooseLanguage([i18n.language]);

export const useLanguage = () => chooseLanguage([useTranslation().i18n.language]);
export const useFormats = () => formats[useLanguage()];

/** Registers a feature's texts and gives their hook. A key that one language lacks is a type error. */
export function defineTexts<Key extends string>(
  namespace: string,
  texts: { en: Record<Key, string>; de: Record<NoInfer<Key>, string> },
) {
  for (const [language, bundle] of Object.entries(texts))
    i18n.addResourceBundle(language, namespace, bundle);
  return function useTexts() {
    const { t } = useTranslation(namespace);
    return (key: Key, values?: Record<string, string | number>): string =>
      t(key as string, { replace: values });
  };
}

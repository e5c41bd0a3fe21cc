import { chooseLanguage, formats, type Language } from '@insurance/domain/formats';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguageTags } from '../device/locale';
import { preferences } from '../device/preferences';

/** Null until the customer chooses; until then the device decides. */
const useLanguageChoice = create(
  persist((): { chosen: Language | null } => ({ chosen: null }), {
    name: 'language',
    storage: createJSONStorage(() => preferences),
  }),
);

const deviceLanguage = chooseLanguage(deviceLanguageTags());

export const useLanguage = () => useLanguageChoice(({ chosen }) => chosen ?? deviceLanguage);
export const setLanguage = (chosen: Language) => void useLanguageChoice.setState({ chosen });
export const useFormats = () => formats[useLanguage()];

/** Each in its own words, so that it can be found from any other. */
export const languageNames: Record<Language, string> = { de: 'Deutsch', en: 'English' };

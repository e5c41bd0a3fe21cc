import { getLocales } from 'expo-localization';

export const deviceLanguageTags = () => getLocales().map(({ languageTag }) => languageTag);

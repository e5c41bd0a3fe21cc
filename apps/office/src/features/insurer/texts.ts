import { defineTexts } from '../../ui/i18n.ts';

export const useTexts = defineTexts('insurer', {
  en: { demo: 'Demo, invented data' },
  de: { demo: 'Demo, erfundene Daten' },
});

import { defineTexts } from '../ui/i18n.ts';

export const useTexts = defineTexts('app', {
  en: { product: 'Back office' },
  de: { product: 'Backoffice' },
});

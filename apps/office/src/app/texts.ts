import { defineTexts } from '../ui/i18n.ts';

export const useTexts = defineTexts('app', {
  en: {
 product: 'Back office', menu: 'Pages', queue: 'Work', customers: 'Customers' },
  de: {
 product: 'Backoffice', menu: 'Seiten', queue: 'Vorgänge', customers: 'Kunden' },
});

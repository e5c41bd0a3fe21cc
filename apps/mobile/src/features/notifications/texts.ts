import { defineTexts } from '../../language/define-texts';

export const useNotificationTexts = defineTexts('notifications', {
  en: { channel: 'News from your agency', message: 'Your agency has replied.', open: 'Read' },
  de: {
    channel: 'Neues von Ihrer Agentur',
    message: 'Ihre Agentur hat geantwortet.',
    open: 'Lesen',
  },
});

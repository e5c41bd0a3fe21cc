import { defineTexts } from '../../language/define-texts';

export const useNotificationTexts = defineTexts('notifications', {
  en: {
    channel: 'News from your agency',
    message: 'Your agency has replied.',
    claimInfoRequested: 'Your agency needs something for your claim.',
    claimDecided: 'Your agency has decided on your claim.',
    open: 'Read',
  },
  de: {
    channel: 'Neues von Ihrer Agentur',
    message: 'Ihre Agentur hat geantwortet.',
    claimInfoRequested: 'Ihre Agentur braucht noch etwas zu Ihrem Schaden.',
    claimDecided: 'Ihre Agentur hat über Ihren Schaden entschieden.',
    open: 'Lesen',
  },
});

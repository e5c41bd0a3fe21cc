import { defineTexts } from '../../language/define-texts';

export const useNotificationTexts = defineTexts('notifications', {
  en: {
    channel: 'News from your agency',
    message: 'Your agency has replied.',
    claimInfoRequested: 'Your agency needs something for your claim.',
    claimDecided: 'Your agency has decided on your claim.',
    contract: 'There is news about one of your contracts.',
    document: 'You have a new document.',
    open: 'Read',
  },
  de: {
    channel: 'Neues von Ihrer Agentur',
    message: 'Ihre Agentur hat geantwortet.',
    claimInfoRequested: 'Ihre Agentur braucht noch etwas zu Ihrem Schaden.',
    claimDecided: 'Ihre Agentur hat über Ihren Schaden entschieden.',
    contract: 'Es gibt Neues zu einem Ihrer Verträge.',
    document: 'Sie haben ein neues Dokument.',
    open: 'Lesen',
  },
});

import { defineTexts } from '../../ui/i18n.ts';

export const useTexts = defineTexts('inbox', {
  en: {
    messages: 'Messages',
    older: 'Show older messages',
    agency: 'Agency',
    new: 'New',
    PROOF: 'Proof',
    CERTIFICATE: 'Certificate',
    OTHER: 'Other document',
    forContract: 'for contract {{number}}',
    reply: 'Reply',
    placeholder: '{{name}} will read this in the app.',
    REPLY: 'Send reply',
    REPLY_AND_CLOSE: 'Send and close',
    draftKept: 'Draft kept',
    required: 'Write your reply first.',
    tooLong:
      'A reply can have up to {{max, number}} characters. Shorten it, or send it in two parts.',
    closed: 'This item is done. Reopen it to write to the customer.',
    closedWithDraft: 'This item is done. Reopen it to carry on with your draft.',
  },
  de: {
    messages: 'Nachrichten',
    older: 'Ältere Nachrichten anzeigen',
    agency: 'Agentur',
    new: 'Neu',
    PROOF: 'Nachweis',
    CERTIFICATE: 'Bescheinigung',
    OTHER: 'Sonstiges Dokument',
    forContract: 'zum Vertrag {{number}}',
    reply: 'Antwort',
    placeholder: '{{name}} liest Ihre Antwort in der App.',
    REPLY: 'Antwort senden',
    REPLY_AND_CLOSE: 'Senden und erledigen',
    draftKept: 'Entwurf gemerkt',
    required: 'Schreiben Sie zuerst Ihre Antwort.',
    tooLong:
      'Eine Antwort darf bis zu {{max, number}} Zeichen haben. Kürzen Sie sie oder senden Sie zwei Teile.',
    closed: 'Dieser Vorgang ist erledigt. Öffnen Sie ihn wieder, um zu antworten.',
    closedWithDraft:
      'Dieser Vorgang ist erledigt. Öffnen Sie ihn wieder, um Ihren Entwurf fortzusetzen.',
  },
});

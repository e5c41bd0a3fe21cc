import { defineTexts } from '../../language/define-texts';

export const useDocumentTexts = defineTexts('documents', {
  en: {
    documents: 'Documents',
    none: 'There are no documents for this contract yet.',
    notLoaded: 'The documents could not be loaded. They will appear as soon as we can reach them.',
    notOpened: 'The document could not be opened. Check your connection and try again.',
  },
  de: {
    documents: 'Dokumente',
    none: 'Zu diesem Vertrag gibt es noch keine Dokumente.',
    notLoaded:
      'Die Dokumente konnten nicht geladen werden. Sie erscheinen, sobald wir sie erreichen.',
    notOpened:
      'Das Dokument ließ sich nicht öffnen. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
});

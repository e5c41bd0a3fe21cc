import { defineTexts } from '../../ui/i18n.ts';

export const useTexts = defineTexts('accounts', {
  en: {
    debits: 'Direct debits',
    intro:
      'Each debit goes into exactly one bank file. Hand a file to the bank on the day you create it, and only once.',
    waiting: 'Waiting for a file',
    nothingWaiting: 'No debit is waiting.',
    notSold: 'The settings sell no cover, so there are no debits.',
    count: 'Debits',
    total: 'Total',
    firstDate: 'First collection',
    create: 'Create bank file',
    created: 'The file is stored. Download it below and hand it to the bank.',
    notCreated: 'No new file was confirmed. Look at the list below before you try again.',
    files: 'Bank files',
    createdAt: 'Created',
    file: 'File (pain.008.001.08)',
    download: 'Download',
    downloadOf: 'Download the file of {{time}}',
    notDownloaded: 'The download failed. Please try again.',
    none: 'No bank files yet',
    noneHint: 'Every file stays here and can be fetched again.',
  },
  de: {
    debits: 'Lastschriften',
    intro:
      'Jede Lastschrift kommt in genau eine Bankdatei. Reichen Sie eine Datei am Tag ihrer Erstellung ein, und nur einmal.',
    waiting: 'Noch in keiner Datei',
    nothingWaiting: 'Keine Lastschrift wartet.',
    notSold: 'Laut Einstellungen wird kein Schutz verkauft; es gibt keine Lastschriften.',
    count: 'Lastschriften',
    total: 'Summe',
    firstDate: 'Erster Einzug',
    create: 'Bankdatei erstellen',
    created: 'Die Datei ist gespeichert. Laden Sie sie unten herunter und reichen Sie sie ein.',
    notCreated:
      'Es wurde keine neue Datei bestätigt. Prüfen Sie die Liste, bevor Sie es wiederholen.',
    files: 'Bankdateien',
    createdAt: 'Erstellt',
    file: 'Datei (pain.008.001.08)',
    download: 'Herunterladen',
    downloadOf: 'Herunterladen: Datei vom {{time}}',
    notDownloaded: 'Der Abruf ist fehlgeschlagen. Bitte versuchen Sie es erneut.',
    none: 'Noch keine Bankdateien',
    noneHint: 'Jede Datei bleibt hier und lässt sich erneut abrufen.',
  },
});

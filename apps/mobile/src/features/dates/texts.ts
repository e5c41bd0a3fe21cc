import { defineTexts } from '../../language/define-texts';

export const useDateTexts = defineTexts('dates', {
  en: {
    title: 'Dates that matter',
    ANSWER: 'Answer your agency',
    RENEWAL: 'Renew your tag',
    WITHDRAWAL: 'Last day to withdraw',
    COVER_ENDS: 'Cover ends',
    CARD_ENDS: 'Service card expires',
    today: 'Today',
    soon: 'As soon as you can',
    add: 'Add to calendar: {{title}}',
    fileName: 'Date',
    notAdded: 'No calendar took this date. Please enter it by hand.',
  },
  de: {
    title: 'Wichtige Termine',
    ANSWER: 'Ihrer Agentur antworten',
    RENEWAL: 'Kennzeichen verlängern',
    WITHDRAWAL: 'Widerrufsfrist endet',
    COVER_ENDS: 'Schutz endet',
    CARD_ENDS: 'Servicekarte läuft ab',
    today: 'Heute',
    soon: 'So bald wie möglich',
    add: 'Zum Kalender hinzufügen: {{title}}',
    fileName: 'Termin',
    notAdded: 'Kein Kalender hat den Termin übernommen. Bitte tragen Sie ihn selbst ein.',
  },
});

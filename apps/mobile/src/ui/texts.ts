import { defineTexts } from '../language/define-texts';

export const useUiTexts = defineTexts('ui', {
  en: {
    back: 'Back',
    close: 'Close',
    retry: 'Try again',
    loading: 'Loading',
    showMore: 'Show more',
    offlineTitle: 'No connection',
    offlineBody: 'This will load by itself as soon as you are back online.',
    offlineBanner: 'You are offline.',
    slowBanner: 'The connection is slow.',
    lastSync: 'Last updated {{day}}, {{time}}.',
    failedTitle: 'That did not load',
    failedBody: 'Something went wrong on our side. Please try again in a moment.',
    failedBanner: 'We could not update this.',
  },
  de: {
    back: 'Zurück',
    close: 'Schließen',
    retry: 'Erneut versuchen',
    loading: 'Wird geladen',
    showMore: 'Mehr anzeigen',
    offlineTitle: 'Keine Verbindung',
    offlineBody: 'Sobald Sie wieder online sind, geht es hier von selbst weiter.',
    offlineBanner: 'Sie sind offline.',
    slowBanner: 'Die Verbindung ist langsam.',
    lastSync: 'Stand: {{day}}, {{time}} Uhr.',
    failedTitle: 'Das hat nicht geklappt',
    failedBody: 'Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es gleich noch einmal.',
    failedBanner: 'Wir konnten die Angaben nicht aktualisieren.',
  },
});

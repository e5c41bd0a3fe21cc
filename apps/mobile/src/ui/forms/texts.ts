import { codeRules, passwordRules, signInRules } from '@insurance/domain/access-rules';
import type { ProblemCode } from '@insurance/domain/problems';
import { defineTexts } from '../../language/define-texts';

type FormText = ProblemCode | 'unreachable' | 'serverFault' | 'offline';

export const useProblemTexts = defineTexts<FormText>('problems', {
  en: {
    unreachable:
      'We could not reach the server. Check your connection and try again; your entries are still here.',
    serverFault: 'Something went wrong on our side. Please try again; your entries are still here.',
    offline: 'You are offline. You can send this as soon as you have a connection.',
    REQUIRED: 'Please fill this in.',
    INVALID: 'Please check this entry.',
    TOO_LONG: 'This is too long. Please shorten it.',
    NOT_FOUND: 'We cannot find this any more.',
    ID_REUSED: 'This has already been sent.',
    TOO_MANY_REQUESTS: 'That was too many attempts. Please try again in {{wait}}.',
    DATE_INVALID: 'Enter a real date, with four digits for the year.',
    DATE_IN_FUTURE: 'This date cannot be in the future.',
    EMAIL_INVALID: 'Enter an address like name@example.com.',
    PHONE_INVALID: 'Enter the full number, with its area code.',
    PASSWORD_TOO_SHORT: `Use at least ${passwordRules.minLength} characters.`,
    PASSWORD_NEEDS_LETTER_AND_DIGIT: 'Use at least one letter and one digit.',
    CODE_LENGTH: `The code has ${codeRules.length} characters.`,
    CODE_WRONG: 'This code is not right. Please check it and your customer number.',
    CODE_EXPIRED: 'This code has expired. Please request a new one.',
    CODE_VOID: `After ${codeRules.tries} wrong entries the code is void. Please request a new one.`,
    RESEND_TOO_SOON: 'You can ask for another SMS in {{wait}}.',
    CREDENTIALS_WRONG: 'These details are not right. Please check them and try again.',
    SIGN_IN_LOCKED: `After ${signInRules.tries} failed tries, signing in is locked. Please try again in {{wait}}.`,
    SIGN_IN_ENDED: 'Please sign in again.',
    CHANGED_MEANWHILE: 'This has changed in the meantime. Please look at it again.',
    NOT_ALLOWED: 'This is not possible any more.',
  },
  de: {
    unreachable:
      'Wir konnten den Server nicht erreichen. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut; Ihre Eingaben bleiben erhalten.',
    serverFault:
      'Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es erneut; Ihre Eingaben bleiben erhalten.',
    offline: 'Sie sind offline. Senden können Sie, sobald Sie wieder eine Verbindung haben.',
    REQUIRED: 'Bitte füllen Sie dieses Feld aus.',
    INVALID: 'Bitte prüfen Sie diese Angabe.',
    TOO_LONG: 'Das ist zu lang. Bitte kürzen Sie es.',
    NOT_FOUND: 'Das finden wir nicht mehr.',
    ID_REUSED: 'Das wurde bereits gesendet.',
    TOO_MANY_REQUESTS: 'Das waren zu viele Versuche. Bitte versuchen Sie es in {{wait}} erneut.',
    DATE_INVALID: 'Geben Sie ein gültiges Datum ein, das Jahr mit vier Ziffern.',
    DATE_IN_FUTURE: 'Dieses Datum darf nicht in der Zukunft liegen.',
    EMAIL_INVALID: 'Geben Sie eine Adresse wie name@beispiel.de ein.',
    PHONE_INVALID: 'Geben Sie die ganze Nummer mit Vorwahl ein.',
    PASSWORD_TOO_SHORT: `Verwenden Sie mindestens ${passwordRules.minLength} Zeichen.`,
    PASSWORD_NEEDS_LETTER_AND_DIGIT: 'Verwenden Sie mindestens einen Buchstaben und eine Ziffer.',
    CODE_LENGTH: `Der Code hat ${codeRules.length} Zeichen.`,
    CODE_WRONG: 'Dieser Code stimmt nicht. Bitte prüfen Sie ihn und Ihre Kundennummer.',
    CODE_EXPIRED: 'Dieser Code ist abgelaufen. Bitte fordern Sie einen neuen an.',
    CODE_VOID: `Nach ${codeRules.tries} Fehlversuchen ist der Code ungültig. Bitte fordern Sie einen neuen an.`,
    RESEND_TOO_SOON: 'Eine weitere SMS können Sie in {{wait}} anfordern.',
    CREDENTIALS_WRONG:
      'Diese Angaben stimmen nicht. Bitte prüfen Sie sie und versuchen Sie es erneut.',
    SIGN_IN_LOCKED: `Nach ${signInRules.tries} Fehlversuchen ist die Anmeldung gesperrt. Bitte versuchen Sie es in {{wait}} erneut.`,
    SIGN_IN_ENDED: 'Bitte melden Sie sich erneut an.',
    CHANGED_MEANWHILE: 'Das hat sich inzwischen geändert. Bitte sehen Sie es sich noch einmal an.',
    NOT_ALLOWED: 'Das ist nicht mehr möglich.',
  },
});

export const useFormTexts = defineTexts('forms', {
  en: {
    optional: '{{label}} (optional)',
    show: 'Show',
    hide: 'Hide',
    day: 'Day',
    month: 'Month',
    year: 'Year',
    seconds_one: '1 second',
    seconds_other: '{{count}} seconds',
    minutes_one: '1 minute',
    minutes_other: '{{count}} minutes',
    hours_other: '{{count}} hours',
  },
  de: {
    optional: '{{label}} (freiwillig)',
    show: 'Zeigen',
    hide: 'Verbergen',
    day: 'Tag',
    month: 'Monat',
    year: 'Jahr',
    seconds_one: '1 Sekunde',
    seconds_other: '{{count}} Sekunden',
    minutes_one: '1 Minute',
    minutes_other: '{{count}} Minuten',
    hours_other: '{{count}} Stunden',
  },
});

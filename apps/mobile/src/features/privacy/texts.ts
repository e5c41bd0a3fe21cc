import { retentionYears } from '@insurance/domain/privacy-rules';
import { defineTexts } from '../../language/define-texts';

const { books, letters } = retentionYears;

export const usePrivacyTexts = defineTexts('privacy', {
  en: {
    yourData: 'Your data',
    download: 'Download my data',
    downloadHint: 'All that we store about you here, as one JSON file.',
    fileName: 'My data',
    access: 'When staff opened my file',
    accessTitle: 'Staff access',
    accessIntro:
      'Your agency opens your file to answer you; so do our assistance and legal desks when you ask them for help.',
    noAccess: 'Nobody has opened your file',
    noAccessBody: 'Each time that someone does, it is listed here.',
    deletion: 'Request data deletion',
    deletionTitle: 'Delete my data',
    notCancelled: 'This does not cancel your cover. Your contracts and their premiums go on.',
    goes: 'What we delete',
    goesAccount: 'Your account, password and devices',
    goesDetails: 'Your payout account and service cards',
    goesRequests: 'Roadside cases and legal requests',
    goesMessages: 'Conversations and their files, unless they are business letters',
    stays: 'What we have to keep',
    staysContracts:
      'Your contracts, their papers, and the name, birth date and contact details that belong to them',
    staysBooks: `Payments, mandates, invoices and settled claims: ${books} years from the end of their year`,
    staysLetters: `Other claims, documents that you sent and other business letters: ${letters} years from the end of their year`,
    staysLog: 'A log of who did what and when, with numbers in place of names',
    next: 'Your agency gets a message and completes the deletion within a month. You are signed out on all devices now. You can register again at any time.',
    understood: 'I want my data to be deleted',
    confirm: 'Request deletion',
    alreadyRequested:
      'You asked for deletion on {{day}}. Your agency will complete it within a month of that day.',
    requested:
      'We have your deletion request. Your agency will complete it within a month, and you are signed out on all devices.',
  },
  de: {
    yourData: 'Ihre Daten',
    download: 'Meine Daten herunterladen',
    downloadHint: 'Alles, was wir hier über Sie speichern, als eine JSON-Datei.',
    fileName: 'Meine Daten',
    access: 'Wann meine Akte geöffnet wurde',
    accessTitle: 'Zugriffe',
    accessIntro:
      'Ihre Agentur öffnet Ihre Akte, um Ihnen zu antworten; ebenso unsere Pannenhilfe und Rechtsberatung, wenn Sie sie um Hilfe bitten.',
    noAccess: 'Niemand hat Ihre Akte geöffnet',
    noAccessBody: 'Jeder Zugriff erscheint hier.',
    deletion: 'Löschung meiner Daten beantragen',
    deletionTitle: 'Daten löschen',
    notCancelled:
      'Ihren Versicherungsschutz kündigen Sie damit nicht. Ihre Verträge und Beiträge laufen weiter.',
    goes: 'Was wir löschen',
    goesAccount: 'Ihren Zugang, Ihr Passwort und Ihre Geräte',
    goesDetails: 'Ihr Auszahlungskonto und Ihre Servicekarten',
    goesRequests: 'Pannenfälle und Rechtsanfragen',
    goesMessages: 'Unterhaltungen und ihre Dateien, soweit sie keine Geschäftsbriefe sind',
    stays: 'Was wir aufbewahren müssen',
    staysContracts:
      'Ihre Verträge, deren Unterlagen sowie Name, Geburtsdatum und Kontaktdaten, die dazugehören',
    staysBooks: `Zahlungen, Mandate, Rechnungen und regulierte Schäden: ${books} Jahre ab Jahresende`,
    staysLetters: `Andere Schäden, von Ihnen gesendete Dokumente und sonstige Geschäftsbriefe: ${letters} Jahre ab Jahresende`,
    staysLog: 'Ein Protokoll, wer wann was getan hat, mit Nummern statt Namen',
    next: 'Ihre Agentur erhält eine Nachricht und löscht die Daten innerhalb eines Monats. Sie werden jetzt auf allen Geräten abgemeldet und können sich jederzeit neu registrieren.',
    understood: 'Ich möchte, dass meine Daten gelöscht werden',
    confirm: 'Löschung beantragen',
    alreadyRequested:
      'Sie haben die Löschung am {{day}} beantragt. Ihre Agentur erledigt sie innerhalb eines Monats ab diesem Tag.',
    requested:
      'Ihr Löschantrag ist eingegangen. Ihre Agentur erledigt ihn innerhalb eines Monats. Sie sind auf allen Geräten abgemeldet.',
  },
});

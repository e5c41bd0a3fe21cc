import { retentionYears } from '@insurance/domain/privacy-rules';
import { currentLanguage, defineTexts } from '../../ui/i18n.ts';

const { books, letters } = retentionYears;

const texts = {
  en: {
    subject: 'Deletion request',
    due: 'Due by',
    requested: 'Requested',
    erased: 'Erased',
    goes: 'Goes now',
    goesWhat:
      'The account and its devices, the payout account, service cards, roadside cases, legal requests and unsent uploads.',
    stays: 'Stays',
    staysWhat: `The contracts, which are not cancelled. Books for ${books} years, and claims and other business letters for ${letters}; they are then erased by themselves.`,
    keep: 'Keep as business letters',
    keepHint:
      'Tick each conversation that concerns a contract or a claim. The others are erased with their attachments.',
    understood: 'I have checked the conversations. This cannot be undone.',
    erase: 'Erase the account',
  },
  de: {
    subject: 'Löschantrag',
    due: 'Fällig am',
    requested: 'Beantragt',
    erased: 'Gelöscht',
    goes: 'Wird jetzt gelöscht',
    goesWhat:
      'Der Zugang mit seinen Geräten, das Auszahlungskonto, Servicekarten, Pannenfälle, Rechtsanfragen und nicht gesendete Dateien.',
    stays: 'Bleibt',
    staysWhat: `Die Verträge, die nicht gekündigt werden. Buchungen für ${books} Jahre, Schäden und andere Geschäftsbriefe für ${letters}; danach werden sie von selbst gelöscht.`,
    keep: 'Als Geschäftsbriefe aufbewahren',
    keepHint:
      'Kreuzen Sie jede Unterhaltung an, die einen Vertrag oder Schaden betrifft. Die übrigen werden samt Anhängen gelöscht.',
    understood: 'Ich habe die Unterhaltungen geprüft. Das lässt sich nicht rückgängig machen.',
    erase: 'Zugang löschen',
  },
};

export const useTexts = defineTexts('privacy', texts);
export const privacyText = (key: keyof typeof texts.en) => texts[currentLanguage()][key];

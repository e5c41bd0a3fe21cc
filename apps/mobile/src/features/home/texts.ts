import { defineTexts } from '../../language/define-texts';

export const useHomeTexts = defineTexts('home', {
  en: {
    home: 'Home',
    greeting: 'Hello, {{name}}',
    unread_one: '1 new message from your agency',
    unread_other: '{{count}} new messages from your agency',
    yourAgency: 'Your agency',
    call: 'Call',
    message: 'Message',
    noDialler: 'This device cannot make calls. The number is {{phone}}.',
    yourContracts: 'Your contracts',
    allContracts: 'All {{count}} contracts',
  },
  de: {
    home: 'Start',
    greeting: 'Guten Tag, {{name}}',
    unread_one: '1 neue Nachricht von Ihrer Agentur',
    unread_other: '{{count}} neue Nachrichten von Ihrer Agentur',
    yourAgency: 'Ihre Agentur',
    call: 'Anrufen',
    message: 'Schreiben',
    noDialler: 'Dieses Gerät kann nicht telefonieren. Die Nummer lautet {{phone}}.',
    yourContracts: 'Ihre Verträge',
    allContracts: 'Alle {{count}} Verträge',
  },
});

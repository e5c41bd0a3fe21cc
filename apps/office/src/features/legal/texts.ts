import { formats, type Language } from '@insurance/domain/formats';
import { defineTexts } from '../../ui/i18n.ts';

const soon = { en: 'As soon as possible', de: 'So bald wie möglich' };

export function callbackTime(language: Language, at: string | null) {
  const format = formats[language];
  return at ? `${format.dayOf(at)}, ${format.timeOf(at)}` : soon[language];
}

export const useTexts = defineTexts('legal', {
  en: {
    details: 'Details of the request',
    number: 'Request ID',
    when: 'Call back',
    phone: 'Phone',
    contract: 'Contract',
    description: 'Description',
    confidential: 'Only the legal desk can read this. The agency does not learn of it.',
    called: 'Mark as called',
  },
  de: {
    details: 'Angaben zur Anfrage',
    number: 'Anfragenummer',
    when: 'Rückruf',
    phone: 'Telefon',
    contract: 'Vertrag',
    description: 'Schilderung',
    confidential: 'Nur die Rechtsberatung kann das lesen. Die Agentur erfährt davon nichts.',
    called: 'Als angerufen markieren',
  },
});

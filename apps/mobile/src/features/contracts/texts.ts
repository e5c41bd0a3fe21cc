import { contractTerms } from '@insurance/domain/contract-texts';
import { defineTexts } from '../../language/define-texts';
import { useLanguage } from '../../language/language';

export const useContractTerms = () => contractTerms[useLanguage()];

export const useContractTexts = defineTexts('contracts', {
  en: {
    contracts: 'Contracts',
    contract: 'Contract',
    perYear: '{{amount}} a year',
    once: '{{amount}} once',
    plusTax: '{{amount}} plus tax',
    none: 'No contracts yet',
    noneBody: 'Is one missing? Your agency can tell you more.',
    gone: 'We cannot find this contract',
    askAgency: 'Ask your agency',
    details: 'Details',
    number: 'Contract number',
    insured: 'Insured',
    start: 'Start',
    end: 'End',
    annualPremium: 'Annual premium',
    singlePremium: 'Premium',
    interval: 'Payment',
    cover: 'Your cover',
    included: 'Included',
    limit: 'Up to {{amount}}',
    deductible: '{{amount}} excess',
  },
  de: {
    contracts: 'Verträge',
    contract: 'Vertrag',
    perYear: '{{amount}} im Jahr',
    once: '{{amount}} einmalig',
    plusTax: '{{amount}} zzgl. Steuer',
    none: 'Noch keine Verträge',
    noneBody: 'Fehlt einer? Ihre Agentur hilft Ihnen weiter.',
    gone: 'Diesen Vertrag finden wir nicht',
    askAgency: 'Agentur fragen',
    details: 'Vertragsdaten',
    number: 'Vertragsnummer',
    insured: 'Versichert',
    start: 'Beginn',
    end: 'Ende',
    annualPremium: 'Jahresbeitrag',
    singlePremium: 'Beitrag',
    interval: 'Zahlungsweise',
    cover: 'Ihr Schutz',
    included: 'Enthalten',
    limit: 'Bis {{amount}}',
    deductible: '{{amount}} Selbstbeteiligung',
  },
});

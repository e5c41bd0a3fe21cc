import type { CoverProduct } from './contracts.ts';
import type { TagColour } from './cover-rules.ts';
import type { Language } from './formats.ts';

interface CoverTerms {
  product: Record<CoverProduct, string>;
  tagColour: Record<TagColour, string>;
  informationSheet: string;
  terms: string;
}

/** The same words in the app, on the policy and in the back office. */
export const coverTerms: Record<Language, CoverTerms> = {
  en: {
    product: {
      TRAVEL: 'Travel abroad',
      RENTAL_CAR: 'Rental car excess',
      MOPED: 'Moped and e-scooter',
    },
    tagColour: { BLACK: 'black', BLUE: 'blue', GREEN: 'green' },
    informationSheet: 'Product information sheet',
    terms: 'Terms of insurance',
  },
  de: {
    product: {
      TRAVEL: 'Auslandsreise',
      RENTAL_CAR: 'Mietwagen-Schutz',
      MOPED: 'Moped und E-Scooter',
    },
    tagColour: { BLACK: 'schwarz', BLUE: 'blau', GREEN: 'grün' },
    informationSheet: 'Produktinformationsblatt',
    terms: 'Versicherungsbedingungen',
  },
};

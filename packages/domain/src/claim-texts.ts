import type { ClaimState } from './claim-rules.ts';

/** Customers and clerks talk to each other about claims, so both read the same words. */
export const claimStateNames: Record<'de' | 'en', Record<ClaimState, string>> = {
  en: {
    SUBMITTED: 'Submitted',
    IN_REVIEW: 'In review',
    INFO_REQUESTED: 'Information requested',
    SETTLED: 'Settled',
    REJECTED: 'Rejected',
  },
  de: {
    SUBMITTED: 'Eingereicht',
    IN_REVIEW: 'In Prüfung',
    INFO_REQUESTED: 'Angaben erbeten',
    SETTLED: 'Reguliert',
    REJECTED: 'Abgelehnt',
  },
};

export const claimWord = { en: 'Claim', de: 'Schaden' };

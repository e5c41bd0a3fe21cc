import type { Day } from './calendar.ts';

export const contractKinds = [
  'MOTOR',
  'HOME',
  'HEALTH',
  'LEGAL',
  'LIABILITY',
  'LIFE',
  'SHORT_TERM',
  'ACCIDENT',
  'OTHER',
] as const;
export type ContractKind = (typeof contractKinds)[number];

export const contractStatuses = ['ACTIVE', 'PENDING', 'ENDED'] as const;
export type ContractStatus = (typeof contractStatuses)[number];

export const paymentIntervals = [
  'MONTHLY',
  'QUARTERLY',
  'HALF_YEARLY',
  'YEARLY',
  'SINGLE',
  'PREMIUM_FREE',
  'OTHER',
] as const;
export type PaymentInterval = (typeof paymentIntervals)[number];

/** A single premium, and one of unknown rhythm, count once. */
export const paymentsPerYear: Record<PaymentInterval, number> = {
  MONTHLY: 12,
  QUARTERLY: 4,
  HALF_YEARLY: 2,
  YEARLY: 1,
  SINGLE: 1,
  PREMIUM_FREE: 0,
  OTHER: 1,
};

export interface CoverageLine {
  name: string;
  limitCents?: number;
  deductibleCents?: number;
}

/** Cover includes its last day and has ended the day after, whatever the last import said. */
export function statusOn(
  today: Day,
  contract: { status: ContractStatus; endDate: Day | null },
): ContractStatus {
  return contract.endDate !== null && contract.endDate < today ? 'ENDED' : contract.status;
}

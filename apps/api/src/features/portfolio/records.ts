import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables.ts';

export type ImportedCustomer = Omit<
  Selectable<Tables['customers']>,
  'id' | 'agency_id' | 'name' | 'invented' | 'email' | 'phone'
>;

export type ImportedContact = Pick<Tables['customers'], 'email' | 'phone'>;

export type ImportedContract = Omit<
  Selectable<Tables['contracts']>,
  | 'id'
  | 'customer_id'
  | 'coverage'
  | 'cover_product'
  | 'cover_starts_at'
  | 'withdrawable_until'
  | 'withdrawn_at'
  | 'renews_id'
>;

/** One customer with at most one contract, checked and normalised. All formats are read to this. */
export interface PortfolioRecord {
  line: number;
  /** Counts the exports within one file. A later one overrides an earlier one. */
  delivery: number;
  /** Orders the states of one contract within a delivery. */
  revision: number;
  agency: { number: string; name: string | null };
  customer: ImportedCustomer;
  /** Left out where the file is silent on it, which keeps what is stored. */
  contact?: ImportedContact;
  contract?: ImportedContract;
}

/** What is wrong in a file. A reader yields it in place of a record and reads on where it can. */
export class Flaw extends Error {
  /** Null where it concerns the file as a whole. */
  readonly line: number | null;

  constructor(line: number | null, message: string) {
    super(message);
    this.line = line;
  }
}

export interface PortfolioSource {
  name: string;
  /** Starts from the beginning on each call. */
  read: () => AsyncIterable<PortfolioRecord | Flaw>;
}

/** The range of the premium's column. */
export const maxPremiumCents = 2 ** 31 - 1;

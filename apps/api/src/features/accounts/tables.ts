import type { EntryKind } from '@insurance/domain/account-entries';
import type { Day } from '@insurance/domain/calendar';
import type { Generated } from 'kysely';

export interface AccountTables {
  mandates: {
    customer_id: string;
    id: Generated<string>;
    reference: string;
    creditor_id: string;
    payer_name: string;
    iban: string;
    street: string | null;
    house_number: string | null;
    postcode: string | null;
    city: string | null;
    country: string;
    accepted_text: string;
    signed_on: Day;
    created_at: Date;
  };
  account_entries: {
    customer_id: string;
    id: Generated<string>;
    contract_id: string | null;
    kind: EntryKind;
    amount_cents: number;
    text: string;
    booked_at: Date;
  };
  debits: {
    customer_id: string;
    id: string;
    mandate_id: string;
    amount_cents: number;
    remittance: string;
    collect_on: Day;
    state: 'ANNOUNCED' | 'FILED' | 'BOOKED' | 'CANCELLED';
    file_id: string | null;
  };
  debit_files: {
    id: string;
    created_at: Date;
    debit_count: number;
    total_cents: number;
    gzipped_xml: Uint8Array;
  };
}

export interface ProfileTables {
  bank_accounts: { customer_id: string; holder: string; iban: string; updated_at: Date };
}

export const letterPurposes = ['ACTIVATION', 'RESET', 'NOTICE'] as const;

export interface LetterTables {
  letters: {
    customer_id: string;
    id: string;
    purpose: (typeof letterPurposes)[number];
    code_id: string | null;
    created_at: Date;
    content: string | null;
    downloaded_at: Date | null;
    printed_at: Date | null;
  };
}

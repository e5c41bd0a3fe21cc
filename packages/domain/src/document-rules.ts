/** What the insurer or a clerk issues. */
export const issuedTypes = ['POLICY', 'INVOICE', 'LETTER'] as const;
export const documentTypes = [...issuedTypes, 'UPLOAD'] as const;
export type DocumentType = (typeof documentTypes)[number];

/** What a customer says about the files that they send. */
export const documentCategories = ['PROOF', 'CERTIFICATE', 'OTHER'] as const;
export type DocumentCategory = (typeof documentCategories)[number];

export const documentTitleMaxLength = 120;

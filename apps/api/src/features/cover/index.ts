export { dropOldQuotes, remindOfRenewals } from './jobs.ts';
export { serveOfferDocuments } from './offer-documents.ts';

export { legalDetail, legalSummary, summariseLegalRequest } from './queries.ts';
export { MarkCalled, RequestSheet } from './RequestSheet.tsx';

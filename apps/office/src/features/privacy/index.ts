export { DeletionSheet } from './DeletionSheet.tsx';
export { deletionDetail, deletionSummary, summariseDeletion } from './queries.ts';

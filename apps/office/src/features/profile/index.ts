export { CustomerFile } from './CustomerFile.tsx';
export { changeDetail, changeSummary, summariseChange } from './change-queries.ts';
export { ChangeComparison } from './ChangeComparison.tsx';
export { ChangeDecision } from './ChangeDecision.tsx';

export { CaseSheet } from './CaseSheet.tsx';
export { Dispatch } from './Dispatch.tsx';
export { caseFields, summariseCase } from './queries.ts';

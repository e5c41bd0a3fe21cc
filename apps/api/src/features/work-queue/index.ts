export { advanceWorkItem, lockWorkItem, raiseWorkItem } from './change-state.ts';
export { workItemById, type WorkItemRow } from './queries.ts';

import type { Clerk } from '../db/actors.ts';
import type { WorkItemRow } from '../features/work-queue/index.ts';
import { createBuilder } from './builder.ts';
import { outcomeType } from './wrappers.ts';

export const builder = createBuilder<Clerk>();

/** Declared here because each kind of work adds its own field and its own writes. */
export const WorkItem = builder.objectRef<WorkItemRow>('WorkItem');
export const WorkItemOutcome = outcomeType(builder, 'workItem', WorkItem);

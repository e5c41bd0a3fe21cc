import { claimJob, informationJob } from '../features/claims/jobs';
import { documentJob, messageJob } from '../features/inbox/jobs';
import type { JobKind } from '../outbox/job';

/** All that the outbox can send. A kind's name is stored on phones, so it never changes. */
export const jobKinds: JobKind[] = [claimJob, informationJob, messageJob, documentJob];

import '../features/access/staff-schema.ts';
import '../features/contracts/staff-schema.ts';
import '../features/inbox/staff-schema.ts';
import '../features/insurer/staff-schema.ts';
import '../features/profile/staff-schema.ts';
import '../features/staff/staff-schema.ts';
import '../features/work-queue/staff-schema.ts';
import type { Clerk } from '../db/actors.ts';
import { identifyClerk } from '../features/staff/index.ts';
import type { Endpoint } from './endpoint.ts';
import { builder } from './staff-builder.ts';

export const staffApi: Endpoint<Clerk> = {
  path: '/office/graphql',
  schema: builder.toSchema(),
  identify: identifyClerk,
};

import { z } from 'zod';
import { emailAddress, line, optional, refuseWith, rowId } from './fields.ts';
import { staffRoles } from './staff-rules.ts';

export const newStaffForm = z
  .object({
    name: line(100),
    email: emailAddress,
    role: z.enum(staffRoles, refuseWith('REQUIRED')),
    agencyId: optional(rowId),
  })
  .refine(({ role, agencyId }) => role !== 'CLERK' || agencyId, {
    ...refuseWith('REQUIRED'),
    path: ['agencyId'],
  })
  .transform((staff) => ({ ...staff, agencyId: staff.role === 'CLERK' ? staff.agencyId : null }));

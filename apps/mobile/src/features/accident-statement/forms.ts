import { isDay } from '@insurance/domain/calendar';
import { line, optional, refuseWith } from '@insurance/domain/fields';
import { instantAt } from '@insurance/domain/wall-clock';
import { z } from 'zod';

// Only what identifies the accident and the parties is required: at the roadside, a missing
// licence number must not keep two people from signing. The limits keep each answer on one page.
const short = line(120);
const long = line(500);

export const sceneForm = z
  .object({
    day: line(10).refine(isDay, refuseWith('DATE_INVALID')),
    time: line(5),
    place: line(200),
    injuries: line(3),
    otherDamage: z.boolean(),
    witnesses: optional(long),
  })
  .refine((scene) => (instantAt(scene)?.getTime() ?? 0) <= Date.now(), {
    ...refuseWith('DATE_IN_FUTURE'),
    path: ['day'],
  });

export const partyForm = z
  .object({
    holderName: short,
    holderAddress: optional(short),
    holderContact: optional(short),
    vehicle: optional(short),
    plate: line(30),
    insurer: optional(short),
    policyNumber: optional(short),
    holderDrove: z.boolean(),
    driverName: optional(short),
    driverAddress: optional(short),
    licence: optional(short),
  })
  .refine(({ holderDrove, driverName }) => holderDrove || driverName, {
    ...refuseWith('REQUIRED'),
    path: ['driverName'],
  });

export const accountForm = z.object({
  impact: z.string(),
  damage: optional(long),
  circumstances: z.array(z.string()),
  remarks: optional(long),
});

export const typedSignatureForm = z.object({ typedName: short });

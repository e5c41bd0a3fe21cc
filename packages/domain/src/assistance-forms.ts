import { z } from 'zod';
import { phoneNumber } from './access-forms.ts';
import { assistanceRules, roadProblems } from './assistance-rules.ts';
import { line, optional, refuseWith, rowId } from './fields.ts';

const between = (least: number, most: number) =>
  z
    .number(refuseWith('INVALID'))
    .min(least, refuseWith('INVALID'))
    .max(most, refuseWith('INVALID'));

/** A position, an address or both say where to come. `found` is the device's, which no field holds. */
export const assistanceForm = (country: string, found?: { lat: number; lng: number }) =>
  z
    .object({
      contractId: z.string().min(1, refuseWith('REQUIRED')).pipe(rowId),
      problem: z.enum(roadProblems, refuseWith('REQUIRED')),
      lat: between(-90, 90).nullish(),
      lng: between(-180, 180).nullish(),
      accuracyMetres: between(0, 40_000_000).nullish(),
      address: optional(line(assistanceRules.addressMaxLength)),
      callbackPhone: optional(phoneNumber(country)),
    })
    .overwrite((request) => ({ ...request, ...found }))
    .check(({ value: { lat, lng, address }, issues }) => {
      const given = [lat, lng].filter((part) => typeof part === 'number').length;
      if (given === 2 || (given === 0 && address)) return;
      const field = given === 0 ? 'address' : typeof lat === 'number' ? 'lng' : 'lat';
      issues.push({ code: 'custom', input: undefined, message: 'REQUIRED', path: [field] });
    });

export const dispatchForm = z.object({
  minutes: between(1, assistanceRules.maxMinutes).int(refuseWith('INVALID')),
});

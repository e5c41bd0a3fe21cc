import { z } from 'zod';
import { phoneNumber } from './access-forms.ts';
import { line, refuseWith, text } from './fields.ts';
import { legalRules } from './legal-rules.ts';
import { instantAt } from './wall-clock.ts';

const request = (country: string) =>
  z.object({
    topic: line(legalRules.topicMaxLength),
    description: text(legalRules.descriptionMaxLength),
    callbackPhone: phoneNumber(country),
  });

function callbackProblem(now: Date, at: Date) {
  const daysAhead = (at.getTime() - now.getTime()) / 86_400_000;
  if (daysAhead < 0) return 'CALLBACK_IN_PAST';
  // The whole of the last day counts, in any time zone.
  return daysAhead > legalRules.daysAhead + 1 ? 'CALLBACK_TOO_LATE' : undefined;
}

/** Without `callbackAt`, the call comes as soon as possible. */
export const legalRequestInput = ({ country, now }: { country: string; now: Date }) =>
  request(country).extend({
    callbackAt: z
      .date(refuseWith('DATE_INVALID'))
      .superRefine((at, context) => {
        const problem = callbackProblem(now, at);
        if (problem) context.addIssue(problem);
      })
      .nullish(),
  });

/** The same, with the time as the device's clock shows it. */
export const legalRequestForm = (country: string) =>
  request(country)
    .extend({ when: z.enum(['SOON', 'LATER']), day: z.string(), time: z.string() })
    .transform(({ when, day, time, ...rest }, context) => {
      if (when === 'SOON') return { ...rest, callbackAt: null };
      const at = day && time ? instantAt({ day, time }) : null;
      const problem = at ? callbackProblem(new Date(), at) : 'REQUIRED';
      const field = !day || problem === 'CALLBACK_TOO_LATE' ? 'day' : 'time';
      if (problem) context.addIssue({ code: 'custom', message: problem, path: [field] });
      return { ...rest, callbackAt: at?.toISOString() };
    });

import type { CountryCode } from 'libphonenumber-js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { codeChannels, codeRules, passwordRules } from './access-rules.ts';
import type { Day } from './calendar.ts';
import {
  emailAddress,
  identifier,
  line,
  optional,
  pastDay,
  refuseWith,
  requiredString,
} from './fields.ts';
import { compact } from './text.ts';

export const customerNumber = identifier(40);

/** Keyboards compose the same umlaut in different ways. */
const password = requiredString((typed) => typed.normalize('NFKC'), passwordRules.maxLength);

const newPassword = password
  .min(passwordRules.minLength, refuseWith('PASSWORD_TOO_SHORT'))
  .regex(/\p{L}/u, refuseWith('PASSWORD_NEEDS_LETTER_AND_DIGIT'))
  .regex(/\p{Nd}/u, refuseWith('PASSWORD_NEEDS_LETTER_AND_DIGIT'));

const phoneNumber = (country: string) =>
  line(40)
    .transform((typed) => parsePhoneNumberFromString(typed, country as CountryCode))
    .refine((parsed) => parsed?.isValid(), refuseWith('PHONE_INVALID'))
    .transform((parsed) => String(parsed?.number));

export const registerForm = (insurer: { today: Day; country: string }) =>
  z.object({
    customerNumber,
    birthDate: pastDay(insurer.today),
    postcode: identifier(12),
    email: optional(emailAddress),
    phone: optional(phoneNumber(insurer.country)),
    channel: z.enum(codeChannels, refuseWith('REQUIRED')),
  });

export const activateForm = z.object({
  customerNumber,
  code: requiredString((typed) => compact(typed).replaceAll('-', ''), 100).length(
    codeRules.length,
    refuseWith('CODE_LENGTH'),
  ),
  password: newPassword,
  rememberDevice: z.boolean().nullish(),
});

export const signInForm = z.object({
  login: requiredString(
    (typed) => (typed.includes('@') ? compact(typed).toLowerCase() : compact(typed)),
    254,
  ),
  password,
  rememberDevice: z.boolean().nullish(),
});

export const staffSignInForm = z.object({ email: emailAddress, password });

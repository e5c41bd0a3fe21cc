import type { StatementKind } from '@insurance/domain/profile-rules';
import { cleanText } from '@insurance/domain/text';
import { z } from 'zod';

const wording = z.string().overwrite(cleanText).min(1, 'must not be empty');

/** A blank line ends a paragraph, and one that starts with "# " is a heading. */
const statement = z.strictObject({ de: wording, en: wording.optional() }).optional();

export const statementSettings = z
  .strictObject({ imprint: statement, privacy: statement, accessibility: statement })
  .default({});

export const settingOf = {
  IMPRINT: 'imprint',
  PRIVACY: 'privacy',
  ACCESSIBILITY: 'accessibility',
} as const satisfies Record<StatementKind, string>;

import { z } from 'zod';
import { refuseWith } from './fields.ts';

/** The ids of uploaded files, in the order given and each once. */
export const attachmentIds = (max: number) =>
  z
    .array(z.guid(refuseWith('FILE_MISSING')).toLowerCase())
    .nullish()
    .transform((ids) => [...new Set(ids)])
    .refine((ids) => ids.length <= max, refuseWith('TOO_MANY_FILES'));

import { z } from 'zod';
import { documentCategories, documentTitleMaxLength, issuedTypes } from './document-rules.ts';
import { line, optional, refuseWith, rowId, text } from './fields.ts';
import { attachmentIds } from './file-forms.ts';
import { maxFiles } from './file-rules.ts';
import { messageRules } from './inbox-rules.ts';

export const sendDocumentForm = z.object({
  category: z.enum(documentCategories, refuseWith('REQUIRED')),
  contractId: optional(rowId),
  subject: optional(line(messageRules.subjectMaxLength)),
  note: optional(text(messageRules.bodyMaxLength)),
  attachmentIds: attachmentIds(maxFiles.document).refine(
    (ids) => ids.length > 0,
    refuseWith('REQUIRED'),
  ),
});

export const publishDocumentForm = z.object({
  type: z.enum(issuedTypes, refuseWith('REQUIRED')),
  title: line(documentTitleMaxLength),
  contractId: optional(rowId),
});

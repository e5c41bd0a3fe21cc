import { z } from 'zod';
import { line, optional, text } from './fields.ts';
import { messageRules } from './inbox-rules.ts';

export const messageForm = z.object({
  subject: optional(line(messageRules.subjectMaxLength)),
  body: text(messageRules.bodyMaxLength),
});

export const replyForm = messageForm.pick({ body: true });

import { fileRules } from '@insurance/domain/file-rules';
import type { Problem, ProblemCode } from '@insurance/domain/problems';
import { read, type Failure } from '../../api/client.ts';
import { ticketQuery, type Attachment } from './queries.ts';

type Uploaded = { file: Attachment; setback?: undefined } | { setback: Failure | ProblemCode };

const timeoutMs = 5 * 60_000;

/** Stores a file for a customer, who does not see it until it is published. */
export async function uploadFor(customerId: string, file: File): Promise<Uploaded> {
  if (file.size > fileRules.maxBytes) return { setback: 'FILE_TOO_LARGE' };
  const { data, failure } = await read(ticketQuery, { customerId });
  if (!data?.customer) return { setback: failure ?? 'failed' };

  const body = new FormData();
  body.set('id', crypto.randomUUID());
  body.set('name', file.name);
  body.set('file', file);
  try {
    const response = await fetch('/office/files', {
      method: 'POST',
      headers: { authorization: `Bearer ${data.customer.uploadTicket}` },
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const answer = (await response.json()) as Attachment & { problems?: Problem[] };
    if (response.ok) return { file: { ...answer, customerId } };
    return { setback: answer.problems?.[0]?.code ?? 'failed' };
  } catch {
    return { setback: 'offline' };
  }
}

import { attachmentIds } from '@insurance/domain/file-forms';
import { maxFiles } from '@insurance/domain/file-rules';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { parseInput } from '../../refusal.ts';
import { attachFiles } from '../files/index.ts';

const files = z.object({ attachmentIds: attachmentIds(maxFiles.claim) });

/** Files belong to the step that brought them, so each receipt lists its own. */
export function attachToEvent(
  tx: Transaction,
  { customerId, eventId, fileIds }: { customerId: string; eventId: string; fileIds: string[] },
) {
  return attachFiles(tx, {
    customerId,
    ownerKind: 'CLAIM_EVENT',
    ownerId: eventId,
    fileIds: parseInput(files, { attachmentIds: fileIds }).attachmentIds,
  });
}

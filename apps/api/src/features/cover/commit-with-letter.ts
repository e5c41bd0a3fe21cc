import type { SignedInCustomer } from '../../db/actors.ts';
import type { Transaction } from '../../db/database.ts';
import type { Context } from '../../graphql/context.ts';
import { renderLetter, type Letter } from '../../pdf/letter.ts';
import { Refusal } from '../../refusal.ts';
import { publishDocument, storePdf } from '../documents/index.ts';

/**
 * Commits a write together with the letter that confirms it. `write` gives false if a parallel
 * request got there first. After a fault the file stays, since the commit may have gone through.
 */
export async function commitWithLetter(
  context: Context<SignedInCustomer>,
  letter: Letter & { contractId: string; type: 'POLICY' | 'LETTER' },
  write: (tx: Transaction) => Promise<boolean>,
) {
  const { insurer, files } = context.services;
  const { customerId } = context.caller;
  const { contractId, type, subject: title } = letter;
  const file = await storePdf(files, await renderLetter(insurer, letter));
  const written = await context
    .write(async (tx) => {
      if (!(await write(tx))) return false;
      await publishDocument(tx, { customerId, contractId, type, title }, file);
      return true;
    })
    .catch(async (error: unknown) => {
      if (error instanceof Refusal) await files.remove(file.key);
      throw error;
    });
  if (!written) await files.remove(file.key);
}

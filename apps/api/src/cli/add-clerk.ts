import { randomBytes } from 'node:crypto';
import { emailAddress, identifier, line } from '@insurance/domain/fields';
import { Command } from 'commander';
import { z } from 'zod';
import { hashPassword } from '../features/access/index.ts';
import { addClerk } from '../features/staff/index.ts';
import { Mistake } from '../mistake.ts';
import { parseInput, Refusal } from '../refusal.ts';
import type { Open } from './open-runtime.ts';
import { withDataOptions, type DataOptions } from './options.ts';

const clerkOptions = z.object({ agency: identifier(40), email: emailAddress, name: line(100) });

function explain({ problems: [problem] }: Refusal) {
  if (problem?.code === 'NOT_FOUND')
    return 'No agency has that number. Import its portfolio first.';
  if (problem?.code === 'NOT_ALLOWED') return 'A clerk with that e-mail address already exists.';
  return `The value of --${problem?.path.join()} is not valid.`;
}

export const addClerkCommand = (open: Open) =>
  withDataOptions(new Command('add-clerk'))
    .description('give a clerk a sign-in to the back office, and print its password')
    .requiredOption('--agency <number>', "the agency's number in the portfolio")
    .requiredOption('--email <address>', 'what the clerk signs in with')
    .requiredOption('--name <name>', 'the name that customers read on replies')
    .action(async (options: DataOptions) => {
      try {
        const { agency, ...clerk } = parseInput(clerkOptions, options);
        const password = randomBytes(15).toString('base64url');
        const passwordHash = await hashPassword(password);
        await using runtime = await open(options);
        await runtime.services.database.transaction({ role: 'operator' }, (tx) =>
          addClerk(tx, { ...clerk, agencyNumber: agency, passwordHash }),
        );
        console.log(`Password for ${clerk.email}: ${password}`);
      } catch (error) {
        throw error instanceof Refusal ? new Mistake(explain(error)) : error;
      }
    });

import { Command } from 'commander';
import { addWithPassword } from '../features/staff/index.ts';
import { Mistake } from '../mistake.ts';
import { Refusal } from '../refusal.ts';
import type { Open } from './open-runtime.ts';
import { withDataOptions, type DataOptions } from './options.ts';

const explain = ({ problems: [problem] }: Refusal) =>
  problem?.code === 'ALREADY_TAKEN'
    ? 'A member of staff with that e-mail address already exists.'
    : `The value of --${problem?.path.join()} is not valid.`;

export const addAdministratorCommand = (open: Open) =>
  withDataOptions(new Command('add-administrator'))
    .description('create an administrator for the back office, and print a temporary password')
    .requiredOption('--email <address>', 'what the administrator signs in with')
    .requiredOption('--name <name>', 'the name that the audit log shows')
    .action(async (options: DataOptions) => {
      await using runtime = await open(options);
      try {
        const { email, password } = await addWithPassword(
          runtime.services,
          { role: 'operator' },
          { ...options, role: 'ADMINISTRATOR' },
        );
        console.log(`Temporary password for ${email}: ${password}`);
      } catch (error) {
        throw error instanceof Refusal ? new Mistake(explain(error)) : error;
      }
    });

import type { VariablesOf } from 'gql.tada';
import { track } from '../../analytics';
import { publicClient, request } from '../../api/client';
import { notePassword } from '../../session/lock-password';
import { startSession } from '../../session/session';
import { Activate, ResetPassword } from './operations';

type Input = VariablesOf<typeof Activate>['input'];

const activate = async (input: Input) =>
  (await request(publicClient, Activate, { input })).activate;
const reset = async (input: Input) =>
  (await request(publicClient, ResetPassword, { input })).resetPassword;

/** A customer need not know which kind of code their letter holds, so both are tried. */
export async function setPassword(input: Input, { forgotten }: { forgotten: boolean }) {
  const [likely, other] = forgotten ? [reset, activate] : [activate, reset];
  const problems = await startSession(input, async () => {
    const outcome = await likely(input);
    return outcome.problems[0]?.code === 'CODE_OTHER_PURPOSE' ? other(input) : outcome;
  });
  if (problems.length === 0) {
    void notePassword(input.password);
    track(forgotten ? 'signed_in' : 'account_activated');
  }
  return problems;
}

import type { VariablesOf } from 'gql.tada';
import { asText, send, ServerFault, Unreachable } from '../../api/transport';
import { useSession } from '../../session/session';
import { RequestAssistance } from './operations';

/** A little under the eight seconds by which the screen has to offer the call. */
const patienceMs = 7500;

/** By case id, so that the number shows even if the answer that brought it was the last to arrive. */
export const confirmedNumbers = new Map<string, string>();

/**
 * Sends the request now or not at all. When time is up it is broken off, and one that is still
 * waiting for a fresh token never leaves: a tow truck must not come by surprise.
 */
export async function sendRequest(variables: VariablesOf<typeof RequestAssistance>) {
  const session = useSession.getState();
  if (session.status !== 'signedIn') throw new Unreachable('The sign-in has ended');
  const patience = new AbortController();
  const { signal } = patience;
  const timer = setTimeout(() => patience.abort(), patienceMs);
  const timeUp = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Unreachable('No answer came in time')));
  });

  const json = { 'content-type': 'application/json' };
  const { data, error } = await session.client.mutation(RequestAssistance, variables, {
    async fetch(_url, { body } = {}) {
      const sending = session.authorise((headers) => {
        const init = { method: 'POST', body, headers: { ...json, ...headers }, signal };
        return signal.aborted ? timeUp : send('/graphql', init, asText);
      });
      const reply = await Promise.race([sending, timeUp]);
      return new Response(reply.body, { status: reply.status, headers: json });
    },
  });
  clearTimeout(timer);
  if (!data) throw new ServerFault(error?.message, { cause: error });
  const { assistanceCase } = data.requestAssistance;
  if (assistanceCase) confirmedNumbers.set(assistanceCase.id, assistanceCase.caseNumber);
  return data.requestAssistance;
}

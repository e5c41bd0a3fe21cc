import { createRequest, stringifyVariables, type AnyVariables, type DocumentInput } from 'urql';
import type { Shelf } from '../storage/shelf';

interface Answer<Data> {
  data: Data;
  changedAt: number;
  /** What the start query said of it when it was fetched ahead. */
  version?: string;
}

const prefix = 'answer/';
const mostAnswers = 300;

function makeRoom(cache: Shelf) {
  const changedAt = (key: string) => cache.get<Answer<unknown>>(key)?.changedAt ?? 0;
  const newestFirst = cache.keys(prefix).sort((a, b) => changedAt(b) - changedAt(a));
  return Promise.all(newestFirst.slice(mostAnswers).map((key) => cache.remove(key)));
}

/**
 * The last answer to a query, for use without a network. It never expires. It is filed under the
 * query's text, so a later version of the app is never handed an answer that lacks a field.
 */
export function keptAnswer<Data>(
  cache: Shelf,
  document: DocumentInput<Data>,
  variables: AnyVariables,
) {
  const key = `${prefix}${createRequest(document, {}).key}/${stringifyVariables(variables)}`;
  const read = () => cache.get<Answer<Data>>(key);
  return {
    read,
    save(data: Data, version = read()?.version) {
      const before = read();
      if (before?.version === version && JSON.stringify(before?.data) === JSON.stringify(data))
        return;
      const answer: Answer<Data> = { data, version, changedAt: Date.now() };
      // A full device has no copy for later, which is no reason to disturb the customer now.
      Promise.all([cache.set(key, answer), makeRoom(cache)]).catch(() => undefined);
    },
  };
}

import { expect, test } from 'vitest';
import { stateAfter, workStates } from './work-items.ts';

test.each([
  ['REPLY', ['WAITING', 'WAITING', undefined]],
  ['REPLY_AND_CLOSE', ['DONE', 'DONE', undefined]],
  ['CLOSE', ['DONE', 'DONE', undefined]],
  ['REOPEN', [undefined, 'NEEDS_ACTION', 'NEEDS_ACTION']],
])('%s leads from open, waiting and done to %j', (action, states) => {
  expect(workStates.map((state) => stateAfter(state, action))).toEqual(states);
});

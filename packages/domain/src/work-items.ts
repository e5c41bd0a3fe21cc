export const workKinds = [
  'MESSAGE',
  'CLAIM',
  'PROFILE_CHANGE',
  'ASSISTANCE',
  'LEGAL',
  'TAG',
  'REFUND',
  'DELETION',
] as const;
export type WorkKind = (typeof workKinds)[number];

export const workStates = ['NEEDS_ACTION', 'WAITING', 'DONE'] as const;
export type WorkState = (typeof workStates)[number];

const claimMoves = {
  START_REVIEW: 'NEEDS_ACTION',
  REQUEST_INFORMATION: 'WAITING',
  SETTLE: 'DONE',
  REJECT: 'DONE',
} as const;

/** What a clerk may do in each state, and where it leads. The back office's buttons come from here. */
export const workTransitions = {
  NEEDS_ACTION: {
    ...claimMoves,
    DISPATCH: 'WAITING',
    MARK_CALLED: 'WAITING',
    REPLY: 'WAITING',
    REPLY_AND_CLOSE: 'DONE',
    CLOSE: 'DONE',
  },
  WAITING: {
    ...claimMoves,
    DISPATCH: 'WAITING',
    MARK_CALLED: 'WAITING',
    REPLY: 'WAITING',
    REPLY_AND_CLOSE: 'DONE',
    CLOSE: 'DONE',
    REOPEN: 'NEEDS_ACTION',
  },
  DONE: { REOPEN: 'NEEDS_ACTION' },
} as const satisfies Record<WorkState, Record<string, WorkState>>;

export type WorkAction = keyof typeof workTransitions.WAITING;

export function stateAfter(state: WorkState, action: WorkAction): WorkState | undefined {
  const allowed: Partial<Record<WorkAction, WorkState>> = workTransitions[state];
  return allowed[action];
}

/** These follow their subject's own steps: closing one by hand would leave the customer unanswered. */
const decidedKinds: readonly WorkKind[] = ['CLAIM', 'PROFILE_CHANGE', 'TAG', 'REFUND', 'DELETION'];

export const canMoveByHand = (kind: WorkKind) => !decidedKinds.includes(kind);

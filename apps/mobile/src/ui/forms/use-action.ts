import { toProblemCode, type ProblemCode } from '@insurance/domain/problems';
import { useRef, useState } from 'react';
import { Unreachable } from '../../api/transport';

export interface ApiProblem {
  code: string;
  path?: readonly string[];
  retryAfterSeconds?: number | null;
}

export interface Failure {
  reason: ProblemCode | 'unreachable' | 'serverFault';
  retryAfterSeconds?: number | null;
}

/** Runs one request at a time, and keeps why the last one failed. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef(false);

  async function run(action: () => Promise<readonly ApiProblem[] | undefined>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    const outcome = await action().then(
      ([problem] = []): Failure | null =>
        problem ? { ...problem, reason: toProblemCode(problem.code) } : null,
      (error: unknown): Failure => ({
        reason: error instanceof Unreachable ? 'unreachable' : 'serverFault',
      }),
    );
    running.current = false;
    setBusy(false);
    setFailure(outcome);
  }

  return { run, busy, failure };
}

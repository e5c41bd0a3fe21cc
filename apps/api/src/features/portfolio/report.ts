export interface ImportProblem {
  file: string | null;
  line: number | null;
  message: string;
}

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
}

export interface Changes {
  agencies: Tally;
  customers: Tally;
  /** `moved` counts those among the changed that passed to another customer. */
  contracts: Tally & { moved: number };
}

export interface ImportReport {
  /** The different customer and contract numbers that could be read. */
  customers: number;
  contracts: number;
  /** The first `maxProblems`. With any, nothing was loaded. */
  problems: ImportProblem[];
  changes: Changes | null;
}

export const maxProblems = 100;

/** Told what the import is doing, as often as that changes. */
export type Progress = (activity: string) => void;

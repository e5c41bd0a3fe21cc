import { addDays, type Day } from './calendar.ts';
import { canWithdraw, isRenewalDue, isRenewed, type BoughtContract } from './cover-rules.ts';

/** How long before its last day something counts as about to end. */
const noticeDays = 30;

export interface ImportantDate {
  id: string;
  kind: 'ANSWER' | 'RENEWAL' | 'WITHDRAWAL' | 'COVER_ENDS' | 'CARD_ENDS';
  /** The contract, card or claim. */
  subjectId: string;
  day: Day;
}

interface Sources {
  contracts: readonly BoughtContract[];
  cards: readonly { id: string; validUntil: Day }[];
  claims: readonly { id: string; state: string }[];
}

/** Awaited answers, which have no deadline and are set for tomorrow; then the rest by their day. */
export function importantDates(today: Day, { contracts, cards, claims }: Sources) {
  const date = (
    kind: ImportantDate['kind'],
    subjectId: string,
    day: Day | null,
  ): ImportantDate[] => (day ? [{ id: `${kind}-${subjectId}`, kind, subjectId, day }] : []);
  const horizon = addDays(today, noticeDays);
  const endsSoon = (day: Day | null) => day !== null && today <= day && day <= horizon;

  function ending(contract: BoughtContract) {
    const { id, status, startDate, endDate } = contract;
    if (isRenewalDue(today, contract, contracts)) return date('RENEWAL', id, endDate);
    const isRunning = status === 'ACTIVE' && startDate <= today;
    return isRunning && endsSoon(endDate) && !isRenewed(contract, contracts)
      ? date('COVER_ENDS', id, endDate)
      : [];
  }

  const deadlines = [
    ...contracts.flatMap(ending),
    ...contracts
      .filter((contract) => canWithdraw(today, contract))
      .flatMap(({ id, withdrawableUntil }) => date('WITHDRAWAL', id, withdrawableUntil)),
    ...cards
      .filter(({ validUntil }) => endsSoon(validUntil))
      .flatMap(({ id, validUntil }) => date('CARD_ENDS', id, validUntil)),
  ];
  const answers = claims
    .filter(({ state }) => state === 'INFO_REQUESTED')
    .flatMap(({ id }) => date('ANSWER', id, addDays(today, 1)));
  return [...answers, ...deadlines.sort((a, b) => Date.parse(a.day) - Date.parse(b.day))];
}

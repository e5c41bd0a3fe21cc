import { addDays, type Day } from '@insurance/domain/calendar';
import { dateOf } from '@insurance/domain/wall-clock';
import { easter } from 'date-easter';

/** The days on which TARGET, and so SEPA, settles. */
function isBankDay(day: Day) {
  const { weekday, year } = dateOf(day);
  const easterSunday = easter(year).toString();
  const holidays = [
    ...['01-01', '05-01', '12-25', '12-26'].map((date) => `${year}-${date}`),
    addDays(easterSunday, -2),
    addDays(easterSunday, 1),
  ];
  return weekday <= 5 && !holidays.includes(day);
}

/** The first bank day that is at least `days` after today. */
export function bankDayAfter(today: Day, days: number): Day {
  const day = addDays(today, days);
  return isBankDay(day) ? day : bankDayAfter(day, 1);
}

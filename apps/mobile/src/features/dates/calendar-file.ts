import { addDays, type Day } from '@insurance/domain/calendar';
import { randomUUID } from '../../device/random';

const nineTheDayBefore = 15 * 3600;

/** One all-day event with a reminder. Its id lets a calendar recognise it when it is added again. */
export async function calendarFile({ id, day, title }: { id: string; day: Day; title: string }) {
  const { default: ical } = await import('ical-generator');
  // The library asks for a UUID even where it is given an id, and a phone has no `crypto`.
  const host: { crypto?: { randomUUID?: () => string } } = globalThis;
  (host.crypto ??= {}).randomUUID ??= randomUUID;
  const event = { id, summary: title, allDay: true, start: day, end: addDays(day, 1) };
  const calendar = ical();
  calendar.createEvent(event).createAlarm({ trigger: nineTheDayBefore });
  return new TextEncoder().encode(calendar.toString());
}

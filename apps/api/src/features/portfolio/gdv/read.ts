import { Flaw, type PortfolioRecord, type PortfolioSource } from '../records.ts';
import { linesOf, type Line } from '../text-file.ts';
import { addresseeOf } from './agency.ts';
import { common, raw, recordLength } from './fields.ts';
import { addToPolicy, finishPolicy, policyBegunBy, policyRecordTypes } from './policy.ts';
import type { Delivery, Policy } from './policy.ts';

const header = '0001';
const trailer = '9999';

/** Without what joining and re-saving files adds: byte order marks, Ctrl-Z, split umlauts. */
function tidied({ number, text }: Line): Line {
  // eslint-disable-next-line no-control-regex -- Ctrl-Z ends a file from DOS
  const bare = text.replace(/^[\uFEFF\x1A]+/, '').trimEnd();
  return { number, text: bare.normalize('NFC') };
}

/** A line that is damaged in these ways has its fields in the wrong places. */
function damageIn({ number, text }: Line) {
  if (!/^\d{4}/.test(text)) {
    return new Flaw(number, 'This is no GDV record: it does not begin with a record type.');
  }
  if (text.includes('\uFFFD') || text.length > recordLength) {
    const symptom = text.length > recordLength ? `${text.length} characters` : 'unreadable letters';
    return new Flaw(
      number,
      `The line has ${symptom}. A GDV file has one record of ${recordLength} characters on each line, all in one encoding.`,
    );
  }
  return undefined;
}

const cutShort = (line: number, delivery: Delivery) =>
  new Flaw(
    line,
    `The file is cut short: the delivery that begins on line ${delivery.line} has no trailer (${trailer}).`,
  );

async function* readDeliveries(lines: AsyncIterable<Line>, homeCountry: string) {
  let deliveries = 0;
  let delivery: Delivery | undefined;
  let policy: Policy | undefined;
  let previous: Line | undefined;

  for await (const written of lines) {
    const line = tidied(written);
    if (!line.text) continue;
    const type = raw(line, common.type);
    const followsHeader = previous?.text.startsWith(header);
    previous = line;

    if (!delivery && type !== header) {
      const subject = deliveries === 0 ? 'This is no GDV file: it' : 'What follows the trailer';
      throw new Flaw(line.number, `${subject} does not begin with a header (${header}).`);
    }
    const damage = damageIn(line);
    if (damage && (type === header || type === trailer)) throw damage;

    if (type === header || !delivery) {
      if (delivery && followsHeader && raw(line, common.part) !== '1') continue;
      if (delivery) yield cutShort(line.number, delivery);
      const addressee = addresseeOf(line);
      delivery = { index: ++deliveries, line: line.number, addressee, homeCountry };
      policy = undefined;
    } else if (type === trailer) {
      if (policy) yield* finishPolicy(policy, delivery);
      delivery = policy = undefined;
    } else {
      const isRead = policyRecordTypes.includes(type);
      const next = isRead ? policyBegunBy(line, policy) : undefined;
      if (next && policy) yield* finishPolicy(policy, delivery);
      policy = next ?? policy ?? { number: null };
      // Reported in place of the policy, whose other faults might only follow from it.
      if (damage) policy.flaw ??= damage;
      else if (isRead) addToPolicy(policy, line);
    }
  }

  if (!previous) throw new Flaw(1, 'This is no GDV file: it is empty.');
  if (delivery) throw cutShort(previous.number, delivery);
}

/** `homeCountry` stands for a country that is left blank. */
export const gdvFile = (path: string, homeCountry: string): PortfolioSource => ({
  name: path,
  async *read(): AsyncGenerator<PortfolioRecord | Flaw> {
    try {
      yield* readDeliveries(linesOf(path), homeCountry);
    } catch (error) {
      if (!(error instanceof Flaw)) throw error;
      yield error;
    }
  },
});

import { isDay } from '@insurance/domain/calendar';
import { GraphQLError, GraphQLScalarType } from 'graphql';
import { z } from 'zod';

export const DateScalar = new GraphQLScalarType({
  name: 'Date',
  description: 'A calendar day, YYYY-MM-DD.',
  parseValue(value) {
    if (typeof value === 'string' && isDay(value)) return value;
    throw new GraphQLError('A Date is a real day, written YYYY-MM-DD.');
  },
});

const instant = z.iso.datetime({ offset: true });

export const DateTimeScalar = new GraphQLScalarType({
  name: 'DateTime',
  description: 'An instant, ISO 8601 with an offset.',
  serialize: (value) => new Date(value as Date | string).toISOString(),
  parseValue(value) {
    const parsed = instant.safeParse(value);
    if (parsed.success) return new Date(parsed.data);
    throw new GraphQLError('A DateTime is written like 2027-03-01T09:30:00+01:00.');
  },
});

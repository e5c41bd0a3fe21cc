import { expect, test } from 'vitest';
import { Exchange } from './exchange.ts';

const addressOf = (ip) => new Exchange({ ip }, {}, { secure: true }).address;

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['unknown', '192.0.2.1', false],
])('%s and %s share their limits: %s', (one, other, shared) => {
  expect(addressOf(one) === addressOf(other)).toBe(shared);
});

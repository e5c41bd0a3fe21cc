import { expect, test } from 'vitest';
import { isMobileNumber } from './phone.ts';

test.each([
  ['+4915112345678', true],
  ['+436641234567', true],
  ['+492214710100', false],
  ['+49151', false],
  ['', false],
])('%j can get an SMS: %s', (number, mobile) => {
  expect(isMobileNumber(number)).toBe(mobile);
});

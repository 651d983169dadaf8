import { expect, test } from 'vitest';
import { addUtcMonths, isEntitled } from '../src';

test.each([
  ['2026-11-30T23:30:00.000Z', '2027-02-28T23:30:00.000Z'],
  ['2027-11-30T00:00:00.000Z', '2028-02-29T00:00:00.000Z'],
  ['2027-01-08T12:00:00.000Z', '2027-04-08T12:00:00.000Z'],
])('three months after %s is %s', (start, expected) => {
  expect(addUtcMonths(new Date(start), 3).toISOString()).toBe(expected);
});

test('entitlement ends at the instant the trial ends', () => {
  const trialEndsAt = new Date('2027-04-08T12:00:00Z');
  expect(
    isEntitled({ trialEndsAt, deviceAccessEndsAt: null }, trialEndsAt)
  ).toBe(false);
});

test('wearable access entitles an account whose trial has ended', () => {
  const periods = {
    trialEndsAt: new Date('2027-01-01'),
    deviceAccessEndsAt: new Date('2027-03-01'),
  };
  expect(isEntitled(periods, new Date('2027-02-01'))).toBe(true);
});

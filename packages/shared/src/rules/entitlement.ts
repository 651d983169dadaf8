// Access periods for the enhanced location features.
import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';

export const ACCESS_PERIOD_MONTHS = 3;

export interface AccessPeriods {
  trialEndsAt: Date;
  deviceAccessEndsAt: Date | null;
}

/** Adds calendar months in UTC, clamping to the last day of a shorter month. */
export function addUtcMonths(date: Date, monthCount: number): Date {
  return new Date(addMonths(date, monthCount, { in: utc }).getTime());
}

export function getAccessEnd({
  trialEndsAt,
  deviceAccessEndsAt,
}: AccessPeriods): Date {
  return deviceAccessEndsAt && deviceAccessEndsAt > trialEndsAt
    ? deviceAccessEndsAt
    : trialEndsAt;
}

export function isEntitled(periods: AccessPeriods, now: Date): boolean {
  return now < getAccessEnd(periods);
}

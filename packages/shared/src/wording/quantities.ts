// Words distances and durations. `describe*` is for speech, with units in
// full; `abbreviate*` is for the screen.
import type { Units } from '../model';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

const UNIT_NAMES = {
  m: ['metre', 'metres'],
  km: ['kilometre', 'kilometres'],
  ft: ['foot', 'feet'],
  mi: ['mile', 'miles'],
  min: ['minute', 'minutes'],
  h: ['hour', 'hours'],
} as const;

interface Quantity {
  value: number;
  unit: keyof typeof UNIT_NAMES;
}

export function roundToMultiple(value: number, multiple: number): number {
  return Math.round(value / multiple) * multiple;
}

export function describeCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function roundShortDistance(value: number): number {
  if (value < 10) return Math.round(value);
  return roundToMultiple(value, value < 100 ? 5 : 10);
}

function convertDistance(distanceM: number, units: Units): Quantity {
  if (units === 'metric') {
    const metres = roundShortDistance(distanceM);
    if (metres < 1000) return { value: metres, unit: 'm' };
    return { value: Math.round(distanceM / 100) / 10, unit: 'km' };
  }
  const feet = roundShortDistance(distanceM / METRES_PER_FOOT);
  if (feet < 1000) return { value: feet, unit: 'ft' };
  return {
    value: Math.round((distanceM / METRES_PER_MILE) * 10) / 10,
    unit: 'mi',
  };
}

function convertDuration(durationS: number): Quantity[] {
  const minuteCount = Math.max(1, Math.round(durationS / 60));
  const parts: Quantity[] = [
    { value: Math.floor(minuteCount / 60), unit: 'h' },
    { value: minuteCount % 60, unit: 'min' },
  ];
  return parts.filter(part => part.value > 0);
}

function describeQuantity({ value, unit }: Quantity): string {
  const [singular, plural] = UNIT_NAMES[unit];
  return describeCount(value, singular, plural);
}

function abbreviateQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function describeDistance(distanceM: number, units: Units): string {
  return describeQuantity(convertDistance(distanceM, units));
}

export function abbreviateDistance(distanceM: number, units: Units): string {
  return abbreviateQuantity(convertDistance(distanceM, units));
}

export function describeDuration(durationS: number): string {
  return convertDuration(durationS).map(describeQuantity).join(' ');
}

export function abbreviateDuration(durationS: number): string {
  return convertDuration(durationS).map(abbreviateQuantity).join(' ');
}

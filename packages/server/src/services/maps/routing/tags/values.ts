// Reads OpenStreetMap tag values.
import type { Mapped } from '@noonward/shared';
import type { Tags } from '../../osm/types';
import type { WayFacts } from '../facts';

const PUBLIC_ACCESS = ['yes', 'designated', 'permissive', 'official', 'public'];
const LIMITED_ACCESS = ['customers', 'destination', 'delivery', 'discouraged'];
const NO_ACCESS = [
  'no',
  'private',
  'residents',
  'employees',
  'members',
  'military',
  'permit',
  'use_sidepath',
];

/** Shared by every untagged node. Most nodes are, so the parsers test for it first. */
export const NO_TAGS: Tags = {};

export function isOneOf(
  value: string | undefined,
  values: readonly string[]
): boolean {
  return value !== undefined && values.includes(value);
}

/** True for any value but 'no', as in bridge=viaduct. */
export function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function parseMapped(value: string | undefined): Mapped {
  return value === 'yes' || value === 'no' ? value : 'unknown';
}

/** Returns null when `value` says nothing about walkers. */
export function parseAccess(
  value: string | undefined
): WayFacts['access'] | null {
  if (isOneOf(value, PUBLIC_ACCESS)) return 'public';
  if (isOneOf(value, LIMITED_ACCESS)) return 'limited';
  return isOneOf(value, NO_ACCESS) ? 'none' : null;
}

export function parseFootAccess(tags: Tags): WayFacts['access'] | null {
  return parseAccess(tags.foot) ?? parseAccess(tags.access);
}

export function parseLayer(tags: Tags): number {
  return Number.parseInt(tags.layer ?? '', 10) || 0;
}

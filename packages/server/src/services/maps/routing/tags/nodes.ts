// Reads gates, barriers, kerbs and lifts from a node's tags.
import type { Tags } from '../../osm/types';
import type { VertexFeature } from '../facts';
import { isOneOf, isSet, NO_TAGS, parseFootAccess } from './values';

const GATES = [
  'gate',
  'kissing_gate',
  'wicket_gate',
  'sliding_gate',
  'swing_gate',
  'hampshire_gate',
  'turnstile',
  'full-height_turnstile',
];
/** A cane can pass under these without finding them. */
const RAISED_BARRIERS = ['lift_gate', 'chain', 'rope', 'cycle_barrier'];
const SOLID_BARRIERS = ['wall', 'fence', 'hedge', 'retaining_wall'];

export function isSolidBarrier(tags: Tags): boolean {
  return isOneOf(tags.barrier, SOLID_BARRIERS);
}

/** True for a locked or private gate or door, a barrier with no opening, or a ford. */
export function isBlockedNode(tags: Tags): boolean {
  if (tags === NO_TAGS) return false;
  if (isSet(tags.ford)) return true;
  if (!tags.barrier && !tags.entrance && !tags.door) return false;
  if (tags.locked === 'yes' || tags.entrance === 'emergency') return true;
  const access = parseFootAccess(tags);
  return access ? access === 'none' : isSolidBarrier(tags);
}

export function parseVertexFeature(tags: Tags): VertexFeature {
  if (tags === NO_TAGS) return null;
  if (isBlockedNode(tags)) return tags.locked === 'yes' ? 'locked' : 'blocked';
  if (isOneOf(tags.barrier, GATES)) return 'gate';
  if (isOneOf(tags.barrier, RAISED_BARRIERS)) return 'barrier';
  if (tags.barrier === 'stile') return 'stile';
  if (tags.highway === 'elevator') return 'lift';
  // On a crossing node, `kerb` describes kerbs that are elsewhere.
  const isKerb =
    tags.barrier === 'kerb' || (tags.kerb && tags.highway !== 'crossing');
  return isKerb ? 'kerb' : null;
}

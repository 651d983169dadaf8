// Reads a crossing's control, sound and paving from its tags.
import type { Crossing, Mapped } from '@noonward/shared';
import type { Tags } from '../../osm/types';
import {
  isOneOf,
  isSet,
  NO_TAGS,
  parseFootAccess,
  parseMapped,
} from './values';

const SIGNALLED_TYPES = /traffic_signals|pelican|toucan|puffin|pegasus|hawk/;
// In OpenStreetMap, 'uncontrolled' means marked but without signals.
const MARKED_TYPES = /zebra|marked|uncontrolled/;
const UNSIGNALLED_TYPES = /zebra|uncontrolled/;

function joinCrossingTypes(tags: Tags): string {
  const { crossing = '', crossing_ref: reference } = tags;
  return reference ? `${crossing} ${reference}` : crossing;
}

/** For a crossing whose type is not tagged, other tags can still show its signals. */
function impliesSignals(tags: Tags): boolean {
  if (tags.crossing && tags.crossing !== 'yes') return false;
  return (
    isSet(tags['traffic_signals:sound']) ||
    (tags.highway === 'traffic_signals' && tags.footway === 'crossing')
  );
}

function hasSignals(tags: Tags): boolean {
  if (tags['crossing:signals']) return isSet(tags['crossing:signals']);
  return (
    impliesSignals(tags) ||
    SIGNALLED_TYPES.test(joinCrossingTypes(tags)) ||
    isOneOf(tags.traffic_signals, ['pedestrian_crossing', 'crossing'])
  );
}

/** True also for a crossing that is only for cyclists or for staff. */
export function forbidsCrossing(tags: Tags): boolean {
  if (tags.crossing === 'no') return true;
  const isCrossing = tags.highway === 'crossing' || tags.railway === 'crossing';
  return isCrossing && parseFootAccess(tags) === 'none';
}

/** Returns null when the tags describe no crossing. */
export function parseControl(tags: Tags): Crossing['control'] | null {
  if (tags === NO_TAGS || tags.crossing === 'no') return null;
  if (hasSignals(tags)) return 'signals';
  if (
    isOneOf(tags.crossing, ['unmarked', 'informal']) ||
    tags['crossing:markings'] === 'no'
  ) {
    return 'unmarked';
  }
  if (MARKED_TYPES.test(joinCrossingTypes(tags)) || tags['crossing:markings']) {
    return 'marked';
  }
  const isCrossing =
    tags.highway === 'crossing' || tags.footway === 'crossing' || tags.crossing;
  return isCrossing ? 'unknown' : null;
}

export function rulesOutSignals(tags: Tags): boolean {
  return (
    tags['crossing:signals'] === 'no' ||
    UNSIGNALLED_TYPES.test(joinCrossingTypes(tags))
  );
}

/** 'locate' is a tone for finding the pole, which says nothing of when to walk. */
export function parseSound(tags: Tags): Mapped {
  const sound = tags['traffic_signals:sound'];
  return /\b(yes|walk)\b/.test(sound ?? '') ? 'yes' : parseMapped(sound);
}

export function parseTactilePaving(tags: Tags): Mapped {
  return tags.tactile_paving === 'contrasted'
    ? 'yes'
    : parseMapped(tags.tactile_paving);
}

export function hasIsland(tags: Tags): boolean {
  return (
    tags['crossing:island'] === 'yes' ||
    tags.traffic_calming === 'island' ||
    /island/.test(tags.crossing ?? '')
  );
}

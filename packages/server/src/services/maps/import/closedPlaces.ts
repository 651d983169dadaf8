// Recognizes the many ways that mappers mark a place as closed for good.
import type { Tags } from '../osm/types';
import { isGenericKind } from '../spokenKinds';

const FORMER_USE_KEY_PATTERN =
  /^(?:abandoned|closed|demolished|disused|razed|removed|was):(amenity|healthcare|leisure|office|shop|tourism)$/;
const CLOSED_NAME_PATTERN =
  /\((permanently )?(closed|closed down|disused|vacant)\)/i;
const CLOSED_VALUES = new Set<string | undefined>([
  'abandoned',
  'closed',
  'disused',
  'empty',
  'vacant',
]);

/** `disused:amenity=pub` closes a pub, or a building that keeps the pub's name, but not a café in its premises. */
function hasClosedUse(tags: Tags, kind: string): boolean {
  return Object.keys(tags).some(key => {
    const useKey = FORMER_USE_KEY_PATTERN.exec(key)?.[1];
    return useKey && (isGenericKind(kind) || tags[useKey] === tags[key]);
  });
}

/** `end_date` is a year, a month or a day in ISO form. */
function hasEnded({ end_date: endDate }: Tags): boolean {
  if (!endDate || !/^\d{4}(-\d\d){0,2}$/.test(endDate)) return false;
  return endDate < new Date().toISOString().slice(0, endDate.length);
}

export function isClosedDown(tags: Tags, kind: string): boolean {
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    tags.opening_hours === 'closed' ||
    tags.opening_hours === 'off' ||
    CLOSED_VALUES.has(tags.amenity ?? tags.shop) ||
    CLOSED_NAME_PATTERN.test(tags.name ?? '') ||
    hasEnded(tags) ||
    hasClosedUse(tags, kind)
  );
}

// Decides whether two nearby places of one name are the same place.
import { findNearestPoint, getShapeBounds, separatesPoints } from '../shapes';
import { isGenericKind, isStopKind } from '../spokenKinds';
import type { MapObject } from './mapObjects';
import type { MappedPlace } from './mappedPlace';
import { MAX_DUPLICATE_GAP_M } from './mergeDuplicates';
import { isRoad, type StreetNetwork } from './streets';

const ADJACENT_GAP_M = 5;
const SAME_SITE_GAP_M = 25;

const UNSPECIFIC_TRANSPORT_KINDS = ['Public transport stop', 'Station'];

/** The ways to map one stop. A walker wants the pole most, and the carriageway least. */
const STOP_FORMS = [
  'pole',
  'platformNode',
  'platformOutline',
  'carriageway',
] as const;

function getStopForm({
  tags,
  outline,
}: MapObject): (typeof STOP_FORMS)[number] {
  if (outline) return 'platformOutline';
  if (tags.public_transport === 'stop_position') return 'carriageway';
  if (tags.public_transport === 'platform')
    return tags.highway === 'bus_stop' ? 'pole' : 'platformNode';
  return tags.railway === 'tram_stop' ? 'carriageway' : 'pole';
}

/** Of two duplicates, the one with the lower rank is kept. */
export function getDuplicateRank({
  classification: { kind },
  object,
}: MappedPlace): number {
  if (isGenericKind(kind) || UNSPECIFIC_TRANSPORT_KINDS.includes(kind))
    return STOP_FORMS.length;
  return isStopKind(kind) ? STOP_FORMS.indexOf(getStopForm(object)) : 0;
}

function hasRoadBetween(
  { highwayIndex }: StreetNetwork,
  first: MapObject,
  second: MapObject
): boolean {
  const secondPoint = findNearestPoint(second.shape, first.position);
  return highwayIndex
    .findOverlapping(getShapeBounds(first.shape, SAME_SITE_GAP_M))
    .some(
      way =>
        isRoad(way.tags) &&
        separatesPoints(way.shape, first.position, secondPoint)
    );
}

/** A stop has at most one object of each form, all on one side of the road. */
function isSameStop(
  network: StreetNetwork,
  original: MappedPlace,
  candidate: MappedPlace,
  gapM: number
): boolean {
  const { kind } = candidate.classification;
  if (
    kind !== original.classification.kind &&
    !UNSPECIFIC_TRANSPORT_KINDS.includes(kind)
  )
    return false;
  const form = getStopForm(candidate.object);
  const hasForm = [original.object, ...original.duplicates].some(
    object => getStopForm(object) === form
  );
  if (form === 'carriageway') return !hasForm && gapM <= SAME_SITE_GAP_M;
  return (
    gapM <= (hasForm ? ADJACENT_GAP_M : SAME_SITE_GAP_M) &&
    !hasRoadBetween(network, original.object, candidate.object)
  );
}

function isStation({ object: { tags } }: MappedPlace): boolean {
  return (
    tags.railway === 'station' ||
    tags.public_transport === 'station' ||
    tags.building === 'train_station'
  );
}

/** A café and a restaurant of one name are one business. A bank and its cash machine stay two. */
function haveCompatibleKinds(
  { classification: first }: MappedPlace,
  { classification: second }: MappedPlace
): boolean {
  const isSameTrade =
    first.category === second.category &&
    ['food', 'shops'].includes(first.category ?? '');
  return (
    first.kind === second.kind || isSameTrade || isGenericKind(second.kind)
  );
}

export function isSamePlace(
  network: StreetNetwork,
  original: MappedPlace,
  candidate: MappedPlace,
  gapM: number
): boolean {
  const stopCount = [original, candidate].filter(place =>
    isStopKind(place.classification.kind)
  ).length;
  if (stopCount > 0)
    return stopCount === 2 && isSameStop(network, original, candidate, gapM);
  if (isStation(original) && isStation(candidate)) {
    const isUnspecific = UNSPECIFIC_TRANSPORT_KINDS.includes(
      candidate.classification.kind
    );
    return (
      gapM <= MAX_DUPLICATE_GAP_M &&
      (isUnspecific || haveCompatibleKinds(original, candidate))
    );
  }
  const maxGapM = candidate.names.length > 0 ? SAME_SITE_GAP_M : ADJACENT_GAP_M;
  if (gapM > maxGapM || !haveCompatibleKinds(original, candidate)) return false;
  return (
    gapM === 0 || !hasRoadBetween(network, original.object, candidate.object)
  );
}

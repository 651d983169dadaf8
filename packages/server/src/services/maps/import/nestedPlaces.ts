// Merges a place into the outline around it when both map the same place,
// though their names, kinds or positions differ too much for `mergeDuplicates`.
import { getBoundsAround, getDistanceToShapeM } from '../shapes';
import { isAncillaryKind, isGenericKind } from '../spokenKinds';
import type { MappedPlace } from './mappedPlace';
import { mergePlace } from './mergeDuplicates';
import { ShapeIndex } from './shapeIndex';

/** Mappers use the kinds of a group for one another. */
const RELATED_KIND_GROUPS = [
  ['Pharmacy', 'Chemist'],
  ['Doctor', 'Clinic', 'Health centre', 'Health service'],
  ['Church', 'Mosque', 'Synagogue', 'Place of worship'],
];

/** A place of any kind can also be mapped as one of these. */
const SIGHT_KINDS = ['Attraction', 'Historic site'];

function isUnspecificKind(kind: string): boolean {
  return isGenericKind(kind) || SIGHT_KINDS.includes(kind);
}

function areRelatedKinds(kinds: string[]): boolean {
  return (
    kinds[0] === kinds[1] ||
    RELATED_KIND_GROUPS.some(group => kinds.every(kind => group.includes(kind)))
  );
}

function isSameNestedPlace(outer: MappedPlace, inner: MappedPlace): boolean {
  const kinds = [outer, inner].map(place => place.classification.kind);
  if (outer.names.length === 0 || inner.names.length === 0)
    return (
      areRelatedKinds(kinds) &&
      outer.classification.category === inner.classification.category
    );
  if (outer.nameKey === inner.nameKey)
    return areRelatedKinds(kinds) || kinds.some(isUnspecificKind);
  const { brand } = outer.object.tags;
  return (
    Boolean(brand) && brand === inner.object.tags.brand && kinds[0] === kinds[1]
  );
}

/** The lower rank is kept: a name decides first, then a specific kind, then a node. */
function getNestedRank({
  names,
  classification: { kind },
  object,
}: MappedPlace): number {
  if (names.length === 0) return 4;
  if (isGenericKind(kind)) return 3;
  if (isUnspecificKind(kind) || kind === 'Place of worship') return 2;
  return object.outline ? 1 : 0;
}

/** The merged place is still found by the kind of `duplicate`. */
function mergeNestedPlace(original: MappedPlace, duplicate: MappedPlace): void {
  mergePlace(original, duplicate);
  const { kind, synonyms } = duplicate.classification;
  if (kind === original.classification.kind || isGenericKind(kind)) return;
  original.classification = {
    ...original.classification,
    synonyms: [...original.classification.synonyms, kind, ...synonyms],
  };
}

/** Stops have their own rules, and a settlement is not the building that is named after it. */
function canBeNested({ classification, object }: MappedPlace): boolean {
  return !isAncillaryKind(classification.kind) && !object.tags.place;
}

export function mergeNestedPlaces(places: MappedPlace[]): MappedPlace[] {
  const candidates = places.filter(canBeNested);
  const outlineIndex = new ShapeIndex(
    candidates.flatMap(place =>
      [place.object, ...place.duplicates]
        .filter(({ shape }) => shape.isArea)
        .map(({ shape }) => ({ place, shape }))
    )
  );
  const originalsByDuplicate = new Map<MappedPlace, MappedPlace>();
  function findOriginal(place: MappedPlace): MappedPlace {
    const original = originalsByDuplicate.get(place);
    return original ? findOriginal(original) : place;
  }
  for (const candidate of candidates) {
    const { position } = candidate.object;
    for (const { place, shape } of outlineIndex.findOverlapping(
      getBoundsAround(position, 0)
    )) {
      const [outer, inner] = [findOriginal(place), findOriginal(candidate)];
      if (
        outer === inner ||
        !isSameNestedPlace(outer, inner) ||
        getDistanceToShapeM(shape, position) > 0
      )
        continue;
      const [original, duplicate] = [outer, inner].sort(
        (first, second) => getNestedRank(first) - getNestedRank(second)
      );
      mergeNestedPlace(original, duplicate);
      originalsByDuplicate.set(duplicate, original);
    }
  }
  return places.filter(place => !originalsByDuplicate.has(place));
}

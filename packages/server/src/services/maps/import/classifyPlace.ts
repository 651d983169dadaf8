// Decides from an object's tags whether it is a place, and of which kind.
import type { Category } from '@noonward/shared';
import type { Tags } from '../osm/types';
import { isClosedDown } from './closedPlaces';
import { KIND_RULES, type KindRule } from './placeKinds';
import { cleanText } from './tagText';

export interface Classification extends KindRule {
  category: Category | null;
}

/** The first of these keys that gives a category decides. */
const KEYS_BY_PRIORITY = [
  'place_of_worship',
  'amenity',
  'healthcare',
  'shop',
  'highway',
  'station',
  'railway',
  'public_transport',
  'aeroway',
  'information',
  'tourism',
  'leisure',
  'office',
  'craft',
  'historic',
  'place',
  'man_made',
  'natural',
  'building',
  'landuse',
];

const CLASSIFICATIONS_BY_TAG = new Map(
  Object.entries(KIND_RULES).flatMap(([group, rules]) => {
    const category = group === 'uncategorized' ? null : (group as Category);
    return Object.entries(rules).map(
      ([tag, rule]): [string, Classification] => [tag, { ...rule, category }]
    );
  })
);

/** People ask for these by kind, so search finds them without a name too. */
const SEARCHABLE_UNNAMED_CATEGORIES: (Category | null)[] = [
  'food',
  'shops',
  'health',
];
const SEARCHABLE_UNNAMED_KINDS = [
  'Church',
  'Cinema',
  'Community centre',
  'Gym',
  'Hotel',
  'Mosque',
  'Museum',
  'Nursery',
  'Petrol station',
  'Place of worship',
  'School',
  'Synagogue',
  'Theatre',
  'Town hall',
];

export function isSearchableUnnamed({
  kind,
  category,
  isListedUnnamed,
}: Classification): boolean {
  return (
    isListedUnnamed ||
    SEARCHABLE_UNNAMED_CATEGORIES.includes(category) ||
    (category !== null && SEARCHABLE_UNNAMED_KINDS.includes(kind))
  );
}

export function isPrivate(tags: Tags): boolean {
  const access = tags.foot ?? tags.access;
  return access === 'private' || access === 'no';
}

/** Restates a `public_transport=platform` in the older tags that name its vehicle. */
function normalizePlatform(tags: Tags): Tags {
  if (tags.tram === 'yes') return { ...tags, railway: 'tram_stop' };
  if (tags.bus === 'yes' || tags.trolleybus === 'yes')
    return { ...tags, highway: 'bus_stop' };
  const isInStation =
    tags.railway ?? tags.train ?? tags.subway ?? tags.light_rail;
  return isInStation ? { ...tags, public_transport: undefined } : tags;
}

/** Rewrites the kinds that take two tags, so that one tag finds their rule. */
function normalizeTags(tags: Tags): Tags {
  if (tags.public_transport === 'platform') return normalizePlatform(tags);
  if (tags.amenity === 'place_of_worship')
    return { ...tags, place_of_worship: tags.religion };
  if (tags.railway !== 'station')
    return tags.station ? { ...tags, station: undefined } : tags;
  const isMetroOnly = tags.subway === 'yes' && tags.train !== 'yes';
  return isMetroOnly ? { ...tags, station: 'subway' } : tags;
}

/** Turns `* shop` and `mobile_phone` into "Mobile phone shop". */
function fillKindTemplate(template: string, value: string): string {
  const words = value === 'yes' ? '' : value.replace(/[^\p{L}\p{N}-]+/gu, ' ');
  const kind = template.replace('*', words).trim() || 'Place';
  return kind[0].toUpperCase() + kind.slice(1);
}

function classifyTag(key: string, values: string): Classification | undefined {
  const value = cleanText(values.split(';')[0]) ?? 'no';
  if (value === 'no') return undefined;
  const rule =
    CLASSIFICATIONS_BY_TAG.get(`${key}=${value}`) ??
    CLASSIFICATIONS_BY_TAG.get(`${key}=*`);
  return rule?.kind.includes('*')
    ? { ...rule, kind: fillKindTemplate(rule.kind, value) }
    : rule;
}

function findClassification(tags: Tags): Classification | undefined {
  let uncategorized: Classification | undefined;
  for (const key of KEYS_BY_PRIORITY) {
    const values = tags[key];
    const classification = values ? classifyTag(key, values) : undefined;
    if (classification?.category) return classification;
    uncategorized ??= classification;
  }
  return uncategorized;
}

/** Returns null for anything that is not a place, or that has closed down. */
export function classifyPlace(tags: Tags): Classification | null {
  const classification = findClassification(normalizeTags(tags));
  if (!classification || isClosedDown(tags, classification.kind)) return null;
  // Its members and staff can still search for a private place by name.
  return isPrivate(tags)
    ? { ...classification, category: null, isListedUnnamed: false }
    : classification;
}

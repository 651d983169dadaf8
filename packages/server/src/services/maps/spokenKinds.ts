// Groups of spoken kinds that the importer and the search treat alike.
const GENERIC_KINDS = ['Area', 'Building'];

const STOP_KINDS = [
  'Bus stop',
  'Metro entrance',
  'Public transport stop',
  'Station entrance',
  'Tram stop',
];

const ANCILLARY_KINDS = [
  ...STOP_KINDS,
  'Artwork',
  'Bicycle hire',
  'Bicycle parking',
  'Car park',
  'Car park entrance',
  'Cash machine',
  'Information point',
  'Post box',
  'Public telephone',
  'Shelter',
  'Taxi rank',
  'Vending machine',
];

/** A generic kind says nothing about what the place is for. */
export function isGenericKind(kind: string): boolean {
  return GENERIC_KINDS.includes(kind);
}

export function isStopKind(kind: string): boolean {
  return STOP_KINDS.includes(kind);
}

/** An ancillary thing has no door of its own, and often takes the name of the place beside it. */
export function isAncillaryKind(kind: string): boolean {
  return ANCILLARY_KINDS.includes(kind);
}

// Words My Location: the address, the cross street and any doubt about the fix.
import {
  describeDirection,
  describeDistance,
  joinClauses,
  joinSentences,
  type ReverseResult,
  type Units,
  type WordingOptions,
} from '@noonward/shared';

const MAX_UNSPOKEN_ACCURACY_M = 20;

interface LocationReport extends ReverseResult {
  accuracyM: number | null;
}

function describeAccuracy(
  accuracyM: number | null,
  units: Units
): string | null {
  if (accuracyM === null) return 'GPS accuracy is unknown';
  if (accuracyM <= MAX_UNSPOKEN_ACCURACY_M) return null;
  return `GPS accuracy is about ${describeDistance(accuracyM, units)}`;
}

function describeCrossStreet(
  { name, distanceM, bearingDeg }: NonNullable<ReverseResult['crossStreet']>,
  headingDeg: number | null,
  { verbosity, units, directionStyle }: WordingOptions
): string {
  const distance = describeDistance(distanceM, units);
  if (verbosity === 'brief') return `${distance} from ${name}`;
  return joinClauses(
    `nearest cross street: ${name}`,
    distance,
    describeDirection(bearingDeg, headingDeg, directionStyle)
  );
}

export function describeLocation(
  { address, crossStreet, accuracyM }: LocationReport,
  headingDeg: number | null,
  options: WordingOptions
): string {
  return joinSentences(
    address,
    crossStreet && describeCrossStreet(crossStreet, headingDeg, options),
    describeAccuracy(accuracyM, options.units)
  );
}

// Words a validation issue as a sentence that the app can speak.
import type { z } from 'zod';

const SPOKEN_FIELD_NAMES = new Map<PropertyKey, string>(
  Object.entries({
    accuracyM: 'location accuracy',
    address: 'address',
    appVersion: 'app version',
    avoidStairs: 'stairs setting',
    battery: 'battery level',
    bearingDeg: 'heading',
    before: 'time',
    category: 'category',
    code: 'code',
    completed: 'arrival status',
    defaultView: 'default view',
    diagnostics: 'diagnostics setting',
    directionStyle: 'direction style',
    events: 'event list',
    exploreRadiusM: 'Explore radius',
    firmware: 'firmware version',
    from: 'starting point',
    hapticLevel: 'haptic intensity',
    id: 'identifier',
    installId: 'install identifier',
    label: 'name',
    lat: 'latitude',
    lon: 'longitude',
    name: 'name',
    near: 'location',
    objectAlertDistanceM: 'alert distance',
    objectAlerts: 'object alerts setting',
    osVersion: 'system version',
    place: 'place',
    previous: 'previous position',
    proof: 'proof from the wearable',
    providerId: 'place identifier',
    radiusM: 'search radius',
    serial: 'serial number',
    settings: 'list of settings',
    speechRate: 'speech rate',
    text: 'search text',
    to: 'destination',
    units: 'units setting',
    verbosity: 'verbosity',
    visitedAt: 'time of the visit',
    walkSpeedMps: 'walking speed',
  })
);

function describeProblem(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is missing';
  const isNumber = typeof issue.input === 'number';
  switch (issue.code) {
    case 'too_big':
      return isNumber ? 'is too high' : 'is too long';
    case 'too_small':
      return isNumber ? 'is too low' : 'is too short';
    default:
      return 'is not valid';
  }
}

/** A zod error map. A message that a schema declares takes precedence over it. */
export function describeInputIssue(issue: z.core.$ZodRawIssue): string {
  const fieldNames = (issue.path ?? []).flatMap(
    key => SPOKEN_FIELD_NAMES.get(key) ?? []
  );
  const innermostName = fieldNames.pop();
  return innermostName
    ? `The ${innermostName} ${describeProblem(issue)}.`
    : 'The request is incomplete or not valid.';
}

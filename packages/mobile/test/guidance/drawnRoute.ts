// Draws a route from its steps, at [east, north] metres from the fixed start.
import {
  createPolyline,
  DEFAULT_SETTINGS,
  describeStep,
  getBearingAtOffset,
  getTurnAngle,
  toLonLat,
} from '@noonward/shared';
import { getPointFromStart, LIBRARY } from '../support/fixedMaps';

const MIN_TURN_DEG = 30;

export const CROSSING = {
  maneuverType: 'cross',
  crossing: {
    over: 'road',
    name: 'Park Road',
    isMainRoad: false,
    control: 'signals',
    sound: 'yes',
    tactilePaving: 'unknown',
    stageCount: 1,
    lengthM: 10,
  },
};
export const STAIRS = {
  maneuverType: 'stairs',
  stairs: { direction: 'down', stepCount: 12, handrail: 'yes' },
};
const ARRIVAL = {
  maneuverType: 'arrive',
  arrival: {
    endpoint: 'mainEntrance',
    placeName: LIBRARY.name,
    placeSide: null,
  },
};

function getDefaultFacts(line, index) {
  const offsetM = line.offsetsM[index];
  const bearingAfter = getBearingAtOffset(line, offsetM);
  const bearingBefore =
    index === 0 ? null : getBearingAtOffset(line, offsetM - 0.1);
  const angleDeg = getTurnAngle(bearingBefore ?? bearingAfter, bearingAfter);
  const isTurn = Math.abs(angleDeg) >= MIN_TURN_DEG;
  const side = angleDeg > 0 ? 'right' : 'left';
  return {
    index,
    location: line.vertices[index],
    offsetM,
    distanceM: (line.offsetsM[index + 1] ?? offsetM) - offsetM,
    bearingBefore,
    bearingAfter,
    maneuverType: isTurn ? 'turn' : 'continue',
    turn: isTurn ? side : null,
    street: `Street ${index}`,
    roadSide: null,
    crossing: null,
    stairs: null,
    arrival: null,
    ...(index === 0 && { maneuverType: 'depart' }),
    ...(index === line.vertices.length - 1 && ARRIVAL),
  };
}

/** Each point begins a step on "Street <index>", with `stepFacts[index]` applied. */
export function createRoute(points, stepFacts = []) {
  const line = createPolyline(points.map(toLonLat));
  const steps = points.map((_, index) => {
    const step = { ...getDefaultFacts(line, index), ...stepFacts[index] };
    return { ...step, instruction: describeStep(step, DEFAULT_SETTINGS) };
  });
  return {
    id: `drawn/${line.vertices.join()}`,
    origin: points[0],
    destination: points.at(-1),
    distanceM: line.lengthM,
    durationS: line.lengthM / DEFAULT_SETTINGS.walkSpeedMps,
    geometry: line.vertices,
    steps,
  };
}

/** Each vertex is `[eastM, northM, facts?]`. */
export function drawRoute(...vertices) {
  return createRoute(
    vertices.map(([eastM, northM]) => getPointFromStart(eastM, northM)),
    vertices.map(([, , facts]) => facts)
  );
}

export const RIGHT_TURN_ROUTE = drawRoute([0, 0], [0, 100], [200, 100]);
export const STRAIGHT_ROUTE = drawRoute([0, 0], [0, 600]);
export const CROSSING_ROUTE = drawRoute([0, 0], [0, 100, CROSSING], [0, 300]);

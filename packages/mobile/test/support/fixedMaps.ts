// A MapsService that returns fixed records. Its route runs 100 m north, turns
// right, crosses a road after 100 m, and ends 100 m later.
import {
  createPolyline,
  DEFAULT_SETTINGS,
  describeStep,
  getBearingAtOffset,
  getDistanceM,
  movePoint,
  toLonLat,
} from '@noonward/shared';

export const START = { lat: 52, lon: -1, bearingDeg: 0 };

export function getPointFromStart(eastM, northM) {
  return movePoint(movePoint(START, northM, 0), eastM, 90);
}

export function createPlace(name, eastM, northM, details = {}) {
  const id = `fixed/${name}`;
  return {
    id,
    providerId: id,
    name,
    address: 'Mill Street',
    category: null,
    ...getPointFromStart(eastM, northM),
    ...details,
  };
}

export const LIBRARY = createPlace('Central Library', 200, 100, {
  address: '2 Market Square',
  category: 'services',
  kind: 'Library',
});
export const LIBRARY_STOP = createPlace('Central Library stop', 240, 20, {
  address: 'Park Road',
  category: 'transport',
  kind: 'Bus stop',
});
export const CAFE = createPlace('Millstone Cafe', -10, 120, {
  address: '28 Mill Street',
  category: 'food',
  kind: 'Cafe',
});
const DISTANT_PUB = createPlace('The Ferryman', 0, -450, {
  address: '17 Quay Lane',
  category: 'food',
  kind: 'Pub',
});
export const PHARMACY = createPlace('Riverside Pharmacy', 160, -100, {
  address: '31 Quay Lane',
  category: 'health',
  kind: 'Pharmacy',
});

const PARK_ROAD = {
  street: 'Park Road',
  wayKind: 'sidewalk',
  roadSide: 'right',
};
const STEP_FACTS = [
  { ...PARK_ROAD, maneuverType: 'depart', street: 'Mill Street' },
  { ...PARK_ROAD, maneuverType: 'turn', turn: 'right' },
  {
    ...PARK_ROAD,
    maneuverType: 'cross',
    crossing: {
      over: 'road',
      name: 'Chapel Lane',
      isMainRoad: false,
      control: 'signals',
      sound: 'yes',
      tactilePaving: 'yes',
      stageCount: 1,
      lengthM: 10,
    },
  },
  {
    maneuverType: 'arrive',
    arrival: {
      endpoint: 'mainEntrance',
      placeName: LIBRARY.name,
      placeSide: null,
    },
  },
];

/** Only the first leg depends on `from`, so a reroute yields a different route. */
export function createFixedRoute({ lat, lon } = START) {
  const destination = { lat: LIBRARY.lat, lon: LIBRARY.lon };
  const geometry = [
    { lat, lon },
    getPointFromStart(0, 100),
    getPointFromStart(100, 100),
    destination,
  ].map(toLonLat);
  const line = createPolyline(geometry);
  const steps = STEP_FACTS.map((facts, index) => {
    const offsetM = line.offsetsM[index];
    const step = {
      index,
      location: geometry[index],
      offsetM,
      distanceM: (line.offsetsM[index + 1] ?? offsetM) - offsetM,
      bearingBefore: index === 0 ? null : getBearingAtOffset(line, offsetM - 1),
      bearingAfter: getBearingAtOffset(line, offsetM),
      turn: null,
      street: null,
      roadSide: null,
      crossing: null,
      stairs: null,
      arrival: null,
      ...facts,
    };
    return { ...step, instruction: describeStep(step, DEFAULT_SETTINGS) };
  });
  return {
    id: `fixed/${lat},${lon}`,
    origin: { lat, lon },
    destination,
    distanceM: line.lengthM,
    durationS: line.lengthM / DEFAULT_SETTINGS.walkSpeedMps,
    geometry,
    steps,
  };
}

export function createFixedMaps(
  places = [LIBRARY, LIBRARY_STOP, CAFE, DISTANT_PUB, PHARMACY]
) {
  return {
    geocode: async text =>
      places.filter(({ name }) =>
        name.toLowerCase().includes(text.toLowerCase())
      ),
    reverse: async () => ({
      address: '14 Mill Street',
      street: 'Mill Street',
      crossStreet: { name: 'Park Road', distanceM: 100, bearingDeg: 0 },
    }),
    route: async ({ from }) => createFixedRoute(from),
    placesNear: async request =>
      places
        .filter(
          place => !request.category || place.category === request.category
        )
        .filter(place => getDistanceM(request, place) <= request.radiusM)
        .sort(
          (first, second) =>
            getDistanceM(request, first) - getDistanceM(request, second)
        ),
  };
}

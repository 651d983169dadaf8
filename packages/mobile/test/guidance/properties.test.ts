// Properties of the engine on random routes, noise and event sequences.
import {
  createPolyline,
  getBearingAtOffset,
  getPointAtOffset,
  movePoint,
  projectOntoPolyline,
} from '@noonward/shared';
import fc from 'fast-check';
import { createGpsNoise, GPS_PROFILES } from '../../dev/walker/gpsNoise';
import { advanceWalk } from '../../src/guidance/engine/advanceWalk';
import { createWalk } from '../../src/guidance/engine/walk';
import {
  createRouteLine,
  findNearestProjection,
} from '../../src/guidance/progress/routeLine';
import { describeAnnouncement } from '../../src/guidance/sentences/describeAnnouncement';
import { getPointFromStart, LIBRARY } from '../support/fixedMaps';
import { createRoute, CROSSING, STAIRS } from './drawnRoute';
import {
  createConditions,
  listCuedStepIndices,
  replayWalk,
  sortUnique,
} from './replayWalk';

const SEED = 4;

const routeArbitrary = fc
  .array(
    fc.record({
      lengthM: fc.integer({ min: 2, max: 70 }),
      bearingDeg: fc.integer({ min: -80, max: 80 }),
      facts: fc.constantFrom({}, {}, CROSSING, STAIRS),
    }),
    { minLength: 1, maxLength: 6 }
  )
  .map(legs => {
    const points = [getPointFromStart(0, 0)];
    for (const { lengthM, bearingDeg } of legs)
      points.push(movePoint(points.at(-1), lengthM, bearingDeg));
    return createRoute(
      [...points, movePoint(points.at(-1), 40, 0)],
      [{}, ...legs.map(({ facts }) => facts)]
    );
  });
const pointArbitrary = fc
  .tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -30, max: 150 }))
  .map(([eastM, northM]) => getPointFromStart(eastM, northM));

/** The walker moves 1 m a second, so a fix's index is its true offset. */
function createFixes(route, profile, seed) {
  const line = createPolyline(route.geometry);
  const addNoise = createGpsNoise(profile, seed);
  return Array.from({ length: line.lengthM }, (_, offsetM) =>
    addNoise({
      ...getPointAtOffset(line, offsetM),
      speedMps: 1,
      courseDeg: getBearingAtOffset(line, offsetM),
      timeMs: offsetM * 1000,
    })
  );
}

function assertOnExactWalks(check) {
  fc.assert(
    fc.property(routeArbitrary, route =>
      check(route, replayWalk(route, createFixes(route, 'Exact', 0)))
    ),
    { seed: SEED, numRuns: 60 }
  );
}

test('an exact walk cues every step once, in order, and then arrives', () => {
  assertOnExactWalks((route, spoken) => {
    expect(listCuedStepIndices(spoken)).toEqual(
      route.steps.slice(1, -1).map(({ index }) => index)
    );
    expect(spoken.at(-1).kind).toBe('arrived');
  });
});

test('every spoken distance is true to the nearest 5 m', () => {
  assertOnExactWalks((route, spoken) => {
    for (const { text, stepIndex, fixIndex } of spoken.filter(cue =>
      cue.text.startsWith('In ')
    )) {
      const trueDistanceM = route.steps[stepIndex].offsetM - fixIndex;
      expect(
        Math.abs(parseInt(text.slice(3)) - trueDistanceM)
      ).toBeLessThanOrEqual(3);
    }
  });
});

test('no cue for a crossing or stairs says "now" or commands it', () => {
  assertOnExactWalks((route, spoken) => {
    const hazardCues = spoken.filter(
      ({ stepIndex }) =>
        route.steps[stepIndex]?.crossing || route.steps[stepIndex]?.stairs
    );
    expect(hazardCues.map(({ text }) => text).join(' ')).not.toMatch(
      /\b(now|cross|take)\b/i
    );
  });
});

test('in any noise, the same fixes give the same cues, each once and in order', () => {
  fc.assert(
    fc.property(
      routeArbitrary,
      fc.constantFrom(...GPS_PROFILES),
      fc.nat(),
      (route, profile, seed) => {
        const fixes = createFixes(route, profile, seed);
        const spoken = replayWalk(route, fixes);
        const stepIndices = listCuedStepIndices(spoken);
        expect(stepIndices).toEqual(sortUnique(stepIndices));
        expect(replayWalk(route, fixes)).toEqual(spoken);
      }
    ),
    { seed: SEED, numRuns: 10 }
  );
});

test('the spatial index finds the same distance as a scan of the route', () => {
  fc.assert(
    fc.property(routeArbitrary, pointArbitrary, (route, point) => {
      const line = createRouteLine(route.geometry);
      expect(findNearestProjection(line, point).distanceM).toBeCloseTo(
        projectOntoPolyline(line.polyline, point).distanceM,
        2
      );
    }),
    { seed: SEED }
  );
});

describe('any sequence of events', () => {
  const fixArbitrary = fc
    .tuple(
      pointArbitrary,
      fc.record({
        accuracyM: fc.option(fc.integer({ min: 0, max: 70 })),
        speedMps: fc.option(fc.integer({ min: 0, max: 30 })),
        courseDeg: fc.option(fc.integer({ min: 0, max: 359 })),
      })
    )
    .map(([point, fields]) => ({ ...point, ...fields }));
  const eventArbitrary = fc.record({
    type: fc.constantFrom(
      'fix',
      'fix',
      'fix',
      'tick',
      'repeat',
      'speechEnded',
      'speechEnded',
      'routeReceived',
      'rerouteFailed'
    ),
    delayMs: fc.constantFrom(0, 1, 1000, 1000, 12_000, 70_000),
    fix: fixArbitrary,
    outcome: fc.constantFrom('spoken', 'spoken', 'expired', 'refused'),
    route: routeArbitrary,
    isOnline: fc.constantFrom(true, true, true, false),
  });

  function assertOnSpeechCues(check) {
    const property = fc.property(
      routeArbitrary,
      fc.array(eventArbitrary, { minLength: 60, maxLength: 60 }),
      (route, events) => {
        let walk = createWalk({ place: LIBRARY, route }, createConditions(0));
        for (const { delayMs, fix, isOnline, ...input } of events) {
          const timeMs = walk.conditions.timeMs + delayMs;
          const update = advanceWalk(walk, {
            ...input,
            fix: { ...fix, timeMs },
            announcement: walk.speaking?.announcement ?? { kind: 'repeat' },
            requestedAtMs: walk.deviation.requestedAtMs,
            reason: 'The server is not responding.',
            conditions: createConditions(timeMs, {
              isOnline,
              silenceMs: delayMs,
            }),
          });
          walk = update.walk;
          if (update.cues.some(cue => cue.channel === 'speech'))
            check(walk, walk.speaking.announcement);
        }
      }
    );
    fc.assert(property, { seed: SEED, numRuns: 60 });
  }

  test('gives only whole sentences with real numbers', () => {
    assertOnSpeechCues((walk, announcement) => {
      const text = describeAnnouncement(walk, announcement);
      expect(text).toMatch(/^[A-Z].*\.$/);
      expect(text).not.toMatch(/NaN|Infinity|undefined|null| -\d/);
    });
  });

  test('gives no step cue while off route or uncertain', () => {
    assertOnSpeechCues(({ deviation, signal }, announcement) => {
      if (deviation.isOffRoute || signal.fault)
        expect(announcement).not.toHaveProperty('stepIndex');
    });
  });
});

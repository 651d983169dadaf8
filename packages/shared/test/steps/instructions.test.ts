// How a step is worded for each verbosity, unit and direction style.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  describeCrossing,
  describeStep,
  describeTurn,
  getStepListing,
  joinSentences,
} from '../../src';
import {
  BRIEF,
  buildCrossingStep,
  buildStairsStep,
  buildStep,
  FULL,
} from './builders';

const RIGHT_TURN = buildStep({
  maneuverType: 'turn',
  turn: 'right',
  bearingAfter: 90,
  street: 'Park Road',
  roadSide: 'right',
  distanceM: 210,
});
const SOUNDED_CROSSING = buildCrossingStep({
  control: 'signals',
  sound: 'yes',
  tactilePaving: 'yes',
});
const ARRIVAL = buildStep({
  maneuverType: 'arrive',
  arrival: {
    endpoint: 'nearestPoint',
    placeName: 'Abbey Park',
    placeSide: 'left',
    placeDistanceM: 30,
  },
});

describe('a turn', () => {
  test('gives the clock hour from the incoming leg', () => {
    expect(describeStep(RIGHT_TURN, FULL)).toBe(
      "Turn right, 3 o'clock, on Park Road, road on your right."
    );
  });

  test('gives the clock hour from the body when there is a heading', () => {
    expect(describeTurn(RIGHT_TURN, FULL, 30)).toBe("turn right, 2 o'clock");
  });

  test.each([
    [150, "turn right sharply, 5 o'clock"],
    [175, "turn right and double back, 6 o'clock"],
  ])('of %d degrees says how sharp it is', (bearingAfter, expected) => {
    expect(describeTurn({ ...RIGHT_TURN, bearingAfter }, FULL)).toBe(expected);
  });

  test('keeps left or right in the cardinal style', () => {
    expect(
      describeTurn(RIGHT_TURN, { ...FULL, directionStyle: 'cardinal' })
    ).toBe('turn right, east');
  });
});

describe('brief verbosity', () => {
  test.each([
    [RIGHT_TURN, "Turn right, 3 o'clock, on Park Road."],
    [SOUNDED_CROSSING, 'Cross Park Road at signals.'],
    [
      buildStairsStep({ direction: 'down', stepCount: 12, handrail: 'yes' }),
      'Take the stairs down.',
    ],
  ])('drops the detail (%#)', (step, expected) => {
    expect(describeStep(step, BRIEF)).toBe(expected);
  });

  test('keeps an island, because the first kerb is not the far side', () => {
    expect(describeStep(buildCrossingStep({ stageCount: 2 }), BRIEF)).toBe(
      'Cross Park Road. Two stages, with an island.'
    );
  });

  test('keeps a missing sidewalk', () => {
    const step = { ...RIGHT_TURN, road: { isMain: true, sidewalk: 'no' } };
    expect(describeStep(step, BRIEF)).toContain('main road with no sidewalk');
  });

  test("keeps the first step's side", () => {
    const step = buildStep({
      maneuverType: 'depart',
      street: 'Mill Street',
      roadSide: 'left',
      assumedSideDeg: 90,
    });
    expect(describeStep(step, BRIEF)).toBe(
      'Head north. Walk along Mill Street, road on your left.'
    );
  });
});

describe('a crossing', () => {
  const unknownOrYes = fc.constantFrom('unknown', 'yes');
  const crossingWithNothingDenied = fc.record({
    over: fc.constantFrom('road', 'serviceRoad', 'railway', 'tramway'),
    name: fc.constantFrom('Park Road', null),
    isMainRoad: fc.boolean(),
    control: fc.constantFrom('signals', 'marked', 'unknown'),
    sound: unknownOrYes,
    tactilePaving: unknownOrYes,
    stageCount: fc.integer({ min: 1, max: 4 }),
  });

  function checkInstructions(check) {
    fc.assert(
      fc.property(
        crossingWithNothingDenied,
        fc.constantFrom(FULL, BRIEF),
        (facts, options) => {
          check(describeStep(buildCrossingStep(facts), options));
        }
      ),
      { seed: 3 }
    );
  }

  test('is said at every verbosity', () => {
    checkInstructions(text => expect(text).toMatch(/^Cross /));
  });

  test('never has an unknown fact said as no', () => {
    checkInstructions(text =>
      expect(text).not.toMatch(/\b(no|not|without|unmarked)\b/i)
    );
  });

  test('is never called safe or due', () => {
    checkInstructions(text =>
      expect(text).not.toMatch(/\b(safe|safely|now|clear|go)\b/i)
    );
  });

  test('can be described without a command', () => {
    expect(describeCrossing(SOUNDED_CROSSING.crossing, FULL)).toBe(
      'Park Road, signals with sound, tactile paving'
    );
  });
});

test('an unknown sidewalk is not said', () => {
  const step = { ...RIGHT_TURN, road: { isMain: true, sidewalk: 'unknown' } };
  expect(describeStep(step, FULL)).not.toContain('sidewalk');
});

test('an arrival gives the distance to the place in the chosen units', () => {
  expect(describeStep(ARRIVAL, { ...FULL, units: 'imperial' })).toBe(
    'Arrive at the nearest point to Abbey Park, about 100 feet away, on your left.'
  );
});

describe('a listed step', () => {
  test('has a title, a detail with its length, and a spoken form', () => {
    expect(getStepListing(RIGHT_TURN, FULL)).toEqual({
      title: "Turn right, 3 o'clock, on Park Road",
      detail: '210 m, road on your right',
      spoken:
        "Turn right, 3 o'clock, on Park Road, road on your right. Continue for 210 metres.",
    });
  });

  test("that changes sides has the road's width as its length", () => {
    expect(
      getStepListing(buildCrossingStep({}, { distanceM: 0 }), FULL).detail
    ).toBe('8 m');
  });

  test('has no length when it is the arrival', () => {
    expect(getStepListing(ARRIVAL, FULL).spoken).not.toContain('Continue');
  });
});

test('a name that ends in a full stop does not get a second one', () => {
  expect(joinSentences('walk along Main St.', null, 'cross')).toBe(
    'Walk along Main St. Cross.'
  );
});

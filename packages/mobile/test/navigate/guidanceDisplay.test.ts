// The symbol and words that the Guidance screen shows for the next step.
import { DEFAULT_SETTINGS } from '@noonward/shared';
import { getInstructionDisplay } from '../../src/screens/navigate/guidance/guidanceDisplay';
import { createFixedRoute } from '../support/fixedMaps';

function getDisplay(session, headingDeg = 0) {
  return getInstructionDisplay(
    {
      route: createFixedRoute(),
      currentStep: 0,
      distanceToNextStepM: 40,
      ...session,
    },
    headingDeg,
    DEFAULT_SETTINGS
  );
}

test('the arrow bends by the angle of the turn', () => {
  expect(getDisplay({})).toMatchObject({
    symbol: 'arrow',
    angleDeg: expect.closeTo(90, 0),
  });
});

test('at a kerb there is no arrow into the road, and no "0 m"', () => {
  expect(getDisplay({ currentStep: 1, distanceToNextStepM: 0 })).toMatchObject({
    symbol: 'kerb',
    distance: '< 5 m',
  });
});

test('stairs are described with the turn that faces them', () => {
  const route = createFixedRoute();
  Object.assign(route.steps[1], {
    maneuverType: 'stairs',
    stairs: { direction: 'down', stepCount: 12, handrail: 'yes' },
  });
  expect(getDisplay({ route })).toMatchObject({
    instruction: 'stairs down',
    note: "to your right, 3 o'clock, 12 steps, handrail",
  });
});

test('off route without a heading, it gives a compass point and no pointer', () => {
  expect(
    getDisplay({ routeVector: { distanceM: 40, bearingDeg: 270 } }, null)
  ).toMatchObject({
    symbol: 'offRoute',
    note: expect.stringContaining('west'),
  });
});

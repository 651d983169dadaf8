// Which places count as ahead, and which passing place is spoken first.
import { movePoint } from '@noonward/shared';
import fc from 'fast-check';
import {
  choosePassingPlace,
  filterPlacesAhead,
} from '../../src/explore/placeSelection';
import { createPlace, START } from '../support/fixedMaps';

test('a place is ahead exactly when it is within 30° of any heading, across north too', () => {
  const degrees = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(
      degrees,
      degrees,
      fc.integer({ min: 5, max: 1000 }),
      (headingDeg, wholeOffsetDeg, distanceM) => {
        const offsetDeg = wholeOffsetDeg - 179.5;
        const place = movePoint(START, distanceM, headingDeg + offsetDeg);
        expect(filterPlacesAhead([place], START, headingDeg)).toEqual(
          Math.abs(offsetDeg) < 30 ? [place] : []
        );
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});

test('a place still to come is spoken before a nearer one already passed', () => {
  const upcoming = createPlace('Upcoming', 5, 20);
  expect(
    choosePassingPlace([createPlace('Passed', 2, -8), upcoming], {
      ...START,
      headingDeg: 0,
    })
  ).toBe(upcoming);
});

test('without a heading, the nearest place is spoken first', () => {
  const nearest = createPlace('Nearest', 2, -8);
  expect(
    choosePassingPlace([createPlace('Further', 5, 20), nearest], {
      ...START,
      headingDeg: null,
    })
  ).toBe(nearest);
});

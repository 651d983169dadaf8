// The sentence that My Location speaks.
import { DEFAULT_SETTINGS } from '@noonward/shared';
import { describeLocation } from '../../src/search/locationWording';

const REPORT = {
  address: '14 Mill Street',
  street: 'Mill Street',
  crossStreet: null,
  accuracyM: 5,
};
const NEAR_PARK_ROAD = {
  ...REPORT,
  crossStreet: { name: 'Park Road', distanceM: 60, bearingDeg: 90 },
};

test.each([
  [20, '14 Mill Street.'],
  [35, '14 Mill Street. GPS accuracy is about 35 metres.'],
  [null, '14 Mill Street. GPS accuracy is unknown.'],
])('with accuracy %s m it says "%s"', (accuracyM, expected) => {
  expect(describeLocation({ ...REPORT, accuracyM }, 0, DEFAULT_SETTINGS)).toBe(
    expected
  );
});

test('gives the cross street a compass point when the heading is unknown', () => {
  expect(describeLocation(NEAR_PARK_ROAD, null, DEFAULT_SETTINGS)).toBe(
    '14 Mill Street. Nearest cross street: Park Road, 60 metres, east.'
  );
});

test('keeps the cross street when brief', () => {
  expect(
    describeLocation(NEAR_PARK_ROAD, 0, {
      ...DEFAULT_SETTINGS,
      verbosity: 'brief',
    })
  ).toBe('14 Mill Street. 60 metres from Park Road.');
});

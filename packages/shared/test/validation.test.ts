// The spoken wording of validation issues.
import { expect, test } from 'vitest';
import {
  credentialsSchema,
  describeInputIssue,
  diagnosticsReportSchema,
  pointSchema,
  profileUpdateSchema,
  routeRequestSchema,
  wearableUpdateSchema,
} from '../src';

const INSTALL_ID = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';

test.each([
  ['The longitude is missing.', pointSchema, { lat: 0 }],
  ['The latitude is too high.', pointSchema, { lat: 91, lon: 0 }],
  ['The latitude is not valid.', pointSchema, { lat: '51', lon: 0 }],
  [
    'The destination is missing.',
    routeRequestSchema,
    { from: { lat: 0, lon: 0 } },
  ],
  [
    'The speech rate is too low.',
    profileUpdateSchema,
    { settings: { speechRate: 0 } },
  ],
  [
    'The firmware version is too long.',
    wearableUpdateSchema,
    { firmware: '1'.repeat(41) },
  ],
  [
    'The event list is not valid.',
    diagnosticsReportSchema,
    { installId: INSTALL_ID, events: ['other'] },
  ],
  ['The request is incomplete or not valid.', pointSchema, undefined],
  [
    'Enter a password.',
    credentialsSchema,
    { email: 'ada@example.test', password: '' },
  ],
])('an issue is worded as "%s"', (expected, schema, input) => {
  const { error } = schema.safeParse(input, { error: describeInputIssue });

  expect(error.issues[0].message).toBe(expected);
});

import { expect, test } from 'vitest';
import { getAddressDetail } from '../src';

test.each([
  ['12 Mill Street', '12 Mill Street, Newport', 'Newport'],
  ['Mill Street', 'Mill Street', ''],
  ['Spot near 14 Mill Street', '14 Mill Street', ''],
  ['Mill', 'Mill Street', 'Mill Street'],
])('the address detail of %j at %j is %j', (name, address, expectedDetail) => {
  expect(getAddressDetail({ name, address })).toBe(expectedDetail);
});

// The table from tags to categories and kinds.
import { expect, test } from 'vitest';
import { classifyPlace } from '../../src/services/maps/import/classifyPlace';

test.each([
  [{ amenity: 'restaurant' }, 'food', 'Restaurant'],
  [{ amenity: 'pub', end_date: '2999-01' }, 'food', 'Pub'],
  [{ amenity: 'cafe;bar' }, 'food', 'Café'],
  [{ shop: 'supermarket' }, 'shops', 'Supermarket'],
  [{ shop: 'mobile_phone' }, 'shops', 'Mobile phone shop'],
  [{ shop: 'yes' }, 'shops', 'Shop'],
  [{ highway: 'bus_stop', amenity: 'shelter' }, 'transport', 'Bus stop'],
  [{ public_transport: 'platform', tram: 'yes' }, 'transport', 'Tram stop'],
  [{ railway: 'station' }, 'transport', 'Railway station'],
  [{ railway: 'station', station: 'subway' }, 'transport', 'Metro station'],
  [{ amenity: 'dentist' }, 'health', 'Dentist'],
  [{ healthcare: 'physiotherapist' }, 'health', 'Physiotherapist'],
  [{ amenity: 'post_office' }, 'services', 'Post office'],
  [{ amenity: 'community_centre' }, 'services', 'Community centre'],
  [{ amenity: 'place_of_worship', religion: 'muslim' }, 'services', 'Mosque'],
  [{ amenity: 'place_of_worship' }, 'services', 'Place of worship'],
  [{ amenity: 'bench' }, null, 'Bench'],
  [{ leisure: 'park' }, null, 'Park'],
  [{ building: 'yes', shop: 'no' }, null, 'Building'],
])('%j is in %s as %s', (tags, category, kind) => {
  expect(classifyPlace(tags)).toMatchObject({ category, kind });
});

test.each([
  [{ shop: 'bakery', amenity: 'cafe' }, 'food'],
  [{ shop: 'chemist', amenity: 'pharmacy' }, 'health'],
  [{ shop: 'convenience', amenity: 'post_office' }, 'services'],
])('amenity decides before shop in %j', (tags, category) => {
  expect(classifyPlace(tags).category).toBe(category);
});

test.each([
  { shop: 'vacant' },
  { amenity: 'pub', disused: 'yes' },
  { amenity: 'pub', 'disused:amenity': 'pub' },
  { amenity: 'pub', end_date: '2019' },
  { amenity: 'pub', abandoned: 'yes' },
  { amenity: 'pub', opening_hours: 'closed' },
  { amenity: 'pub', name: 'Old Bell (closed)' },
  { 'disused:amenity': 'pub', building: 'yes', name: 'Old Bell' },
])('%j has closed down', tags => {
  expect(classifyPlace(tags)).toBeNull();
});

test('a new business in the premises of a closed one is open', () => {
  expect(classifyPlace({ 'disused:amenity': 'pub', shop: 'books' }).kind).toBe(
    'Bookshop'
  );
});

test.each([
  { highway: 'crossing' },
  { public_transport: 'stop_position', bus: 'yes' },
  { public_transport: 'platform', railway: 'platform' },
])('%j is not a place', tags => {
  expect(classifyPlace(tags)).toBeNull();
});

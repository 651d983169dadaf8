// The numeric suffixes that keep saved place labels distinct.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { labelSchema, resolveLabel } from '../src';

function resolveNewLabel(usedLabels, label) {
  const savedPlaces = usedLabels.map((used, index) => ({
    id: `id-${index}`,
    label: used,
  }));
  return resolveLabel(savedPlaces, { id: 'new', label });
}

test.each([
  [[], 'Home', 'Home'],
  [['Home'], 'Home', 'Home 2'],
  [['Home', 'Home 2', 'Home 4'], 'Home', 'Home 3'],
  [['HOME'], 'home', 'home 2'],
  [['Bus  stop'], 'Bus stop', 'Bus stop 2'],
  [['Cafe\u0301'], 'Caf\u00e9', 'Caf\u00e9 2'],
  [['Platform 2'], 'Platform 2', 'Platform 2 2'],
])('beside %j, %j is stored as %j', (usedLabels, label, expected) => {
  expect(resolveNewLabel(usedLabels, label)).toBe(expected);
});

test('a long duplicate is shortened between code points to fit its suffix', () => {
  const label = '🦮'.repeat(60);

  expect(resolveNewLabel([label], label)).toBe(`${'🦮'.repeat(58)} 2`);
});

test("a place's own label is not a duplicate", () => {
  const savedPlaces = [{ id: 'home', label: 'home' }];

  expect(resolveLabel(savedPlaces, { id: 'home', label: 'Home' })).toBe('Home');
});

test('any sequence of saves gives valid, distinct labels', () => {
  const labels = fc.constantFrom(
    'Home',
    'home 2',
    'a'.repeat(60),
    `${'a'.repeat(57)} bc`,
    '🦮'.repeat(60)
  );
  fc.assert(
    fc.property(fc.array(labels, { minLength: 40 }), requestedLabels => {
      const stored = [];
      for (const label of requestedLabels)
        stored.push(resolveNewLabel(stored, label));
      expect(stored.map(label => labelSchema.parse(label))).toEqual(stored);
      expect(new Set(stored.map(label => label.toLowerCase())).size).toBe(
        stored.length
      );
    }),
    { seed: 1 }
  );
});

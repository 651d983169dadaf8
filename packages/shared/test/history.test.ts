// The rules that merge, limit and clear history.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyHistoryUpdate,
  getHistoryTimestamp,
  historyDeletionSchema,
  mergeVisit,
  removeEntriesBefore,
  upsertHistoryEntry,
} from '../src';

function getTimestamp(minute) {
  return new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
}

const NOW = new Date(getTimestamp(1000));

function buildVisit(id, providerId, minute, completed = false) {
  const visitedAt = getTimestamp(minute);
  return { id, uid: 'walker', place: { providerId }, visitedAt, completed };
}

function recordVisits(visits, initialEntries = []) {
  return visits.reduce(
    (entries, visit) =>
      upsertHistoryEntry(entries, mergeVisit(entries, visit, NOW)),
    initialEntries
  );
}

const visitsArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('library', 'bank', 'park'),
      fc.nat(5),
      fc.boolean()
    )
  )
  .map(rows => rows.map((row, index) => buildVisit(`id-${index}`, ...row)));

test('a newer visit updates the entry, which keeps its id', () => {
  const entries = recordVisits([
    buildVisit('first', 'library', 1, true),
    buildVisit('second', 'library', 2),
  ]);

  expect(entries).toEqual([buildVisit('first', 'library', 2)]);
});

test('an older visit that arrives late changes nothing', () => {
  const newer = buildVisit('newer', 'library', 2);

  expect(
    recordVisits([newer, buildVisit('older', 'library', 1, true)])
  ).toEqual([newer]);
});

test('a visit dated in the future is recorded at the current time', () => {
  const [entry] = recordVisits([buildVisit('id', 'library', 5000)]);

  expect(entry.visitedAt).toBe(NOW.toISOString());
});

test('a retry of a visit dated in the future does not move the entry', () => {
  const entry = buildVisit('id', 'library', 1);

  expect(mergeVisit([entry], buildVisit('id', 'library', 5000), NOW)).toEqual(
    entry
  );
});

test('the oldest entry is dropped when there are more than 100', () => {
  const visits = Array.from({ length: 101 }, (_, minute) =>
    buildVisit(`id-${minute}`, `place-${minute}`, minute)
  );

  expect(recordVisits(visits)).toEqual(visits.slice(1).reverse());
});

test('replaying visits changes nothing', () => {
  fc.assert(
    fc.property(visitsArbitrary, visits => {
      const entries = recordVisits(visits);
      expect(recordVisits(visits, entries)).toEqual(entries);
    }),
    { seed: 1 }
  );
});

test('the order in which visits arrive affects only the ids', () => {
  const summarizeEntries = entries =>
    new Map(
      entries.map(({ place, visitedAt, completed }) => [
        place.providerId,
        { visitedAt, completed },
      ])
    );
  fc.assert(
    fc.property(visitsArbitrary, visits => {
      expect(summarizeEntries(recordVisits(visits.toReversed()))).toEqual(
        summarizeEntries(recordVisits(visits))
      );
    }),
    { seed: 1 }
  );
});

test.each([
  ['an earlier time keeps the time', 1, 5],
  ['a later time moves the entry', 9, 9],
  ['a future time moves the entry to the current time', 5000, 1000],
])('an update with %s', (_name, minute, expectedMinute) => {
  const update = { completed: true, visitedAt: getTimestamp(minute) };

  expect(
    applyHistoryUpdate(buildVisit('id', 'library', 5), update, NOW)
  ).toEqual(buildVisit('id', 'library', expectedMinute, true));
});

test('Clear History on a clock that is behind removes every entry shown', () => {
  const entries = [buildVisit('id', 'library', 500)];
  const before = getHistoryTimestamp(entries, new Date(getTimestamp(1)));

  expect(removeEntriesBefore(entries, before)).toEqual([]);
});

test.each(['0000-06-01T00:00:00Z', '9999-12-31T23:59:59-12:00'])(
  '%s is refused, because its UTC year is outside 1 to 9999',
  before => {
    expect(historyDeletionSchema.safeParse({ before }).success).toBe(false);
  }
);

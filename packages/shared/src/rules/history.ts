// History holds one entry per providerId, newest first, up to a fixed count.
import {
  MAX_HISTORY_ENTRY_COUNT,
  type HistoryCreation,
  type HistoryEntry,
  type HistoryUpdate,
} from '../model/savedPlaces';

function getVisitTimeMs(entry: HistoryEntry): number {
  return Date.parse(entry.visitedAt);
}

function compareNewestFirst(first: HistoryEntry, second: HistoryEntry): number {
  const ageDifferenceMs = getVisitTimeMs(second) - getVisitTimeMs(first);
  return ageDifferenceMs || (first.id < second.id ? -1 : 1);
}

/**
 * The timestamp for a visit or a deletion at `now`. It is later than every
 * entry, so the action takes effect even if the clock is behind.
 */
export function getHistoryTimestamp(
  entries: HistoryEntry[],
  now: Date
): string {
  const newestMs = Math.max(...entries.map(getVisitTimeMs));
  return new Date(Math.max(now.getTime(), newestMs + 1)).toISOString();
}

/** Adds or replaces `entry`, sorts newest first and applies the count limit. */
export function upsertHistoryEntry(
  entries: HistoryEntry[],
  entry: HistoryEntry
): HistoryEntry[] {
  return [...entries.filter(({ id }) => id !== entry.id), entry]
    .sort(compareNewestFirst)
    .slice(0, MAX_HISTORY_ENTRY_COUNT);
}

/**
 * Returns the entry that results from `visit` (POST /history). An existing entry
 * keeps its id. `visit` is a retry if its id is the id of an entry.
 */
export function mergeVisit(
  entries: HistoryEntry[],
  visit: HistoryCreation & { uid: string },
  now: Date
): HistoryEntry {
  const timestamp = getHistoryTimestamp(entries, now);
  // A future visitedAt comes from a clock that is ahead, and is ignored.
  const statedAt =
    visit.visitedAt && visit.visitedAt <= timestamp ? visit.visitedAt : null;

  const retried = entries.find(({ id }) => id === visit.id);
  if (retried) {
    const visitedAt = statedAt ?? retried.visitedAt;
    if (visitedAt < retried.visitedAt) return retried;
    const completed = retried.completed || visit.completed;
    return { ...retried, visitedAt, completed };
  }

  const visitedAt = statedAt ?? timestamp;
  const existing = entries.find(
    ({ place }) => place.providerId === visit.place.providerId
  );
  if (!existing) return { ...visit, visitedAt };
  if (visitedAt < existing.visitedAt) return existing;
  const completed =
    visit.completed || (visitedAt === existing.visitedAt && existing.completed);
  return { ...existing, place: visit.place, visitedAt, completed };
}

/** Returns `entry` after `update` (PUT /history/:id). Its time never moves back. */
export function applyHistoryUpdate(
  entry: HistoryEntry,
  { completed = entry.completed, visitedAt = entry.visitedAt }: HistoryUpdate,
  now: Date
): HistoryEntry {
  const statedMs = Math.min(Date.parse(visitedAt), now.getTime());
  const visitTimeMs = Math.max(statedMs, getVisitTimeMs(entry));
  return {
    ...entry,
    completed,
    visitedAt: new Date(visitTimeMs).toISOString(),
  };
}

/**
 * Returns the entries that remain after a deletion tapped at `before`. It applies
 * to those that `isSelected` accepts, and spares any that was visited since.
 */
export function removeEntriesBefore(
  entries: HistoryEntry[],
  before: string | undefined,
  isSelected: (entry: HistoryEntry) => boolean = () => true
): HistoryEntry[] {
  return entries.filter(
    entry =>
      !isSelected(entry) || (before !== undefined && entry.visitedAt >= before)
  );
}

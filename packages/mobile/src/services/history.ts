// The /history routes of the account that `token` belongs to.
import {
  historyEntrySchema,
  type HistoryCreation,
  type HistoryEntry,
} from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

interface HistoryService {
  fetchHistory: () => Promise<HistoryEntry[]>;
  recordVisit: (visit: HistoryCreation) => Promise<HistoryEntry>;
  /** Both deletions spare an entry whose `visitedAt` is `before` or later. */
  deleteEntry: (id: string, before: string) => Promise<void>;
  clearHistory: (before: string) => Promise<void>;
}

export function createHistoryService(
  { callApi }: ApiClient,
  token: string
): HistoryService {
  function sendDeletion(pathname: string, before: string): Promise<void> {
    const path = `${pathname}?before=${encodeURIComponent(before)}`;
    return callApi({ method: 'DELETE', path, token }, noContentSchema);
  }

  return {
    fetchHistory: () =>
      callApi(
        { method: 'GET', path: '/history', token },
        historyEntrySchema.array()
      ),
    recordVisit: ({ id, place, completed, visitedAt }) => {
      const body = { id, place, completed, visitedAt };
      return callApi(
        { method: 'POST', path: '/history', body, token },
        historyEntrySchema
      );
    },
    deleteEntry: (id, before) => sendDeletion(`/history/${id}`, before),
    clearHistory: before => sendDeletion('/history', before),
  };
}

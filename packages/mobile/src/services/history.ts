// The /history routes of the account that `token` belongs to.
import {
  historyEntrySchema,
  type HistoryCreation,
  type HistoryEntry,
} from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

export interface HistoryService {
  fetchHistory: () => Promise<HistoryEntry[]>;
  recordVisit: (visit: HistoryCreation) => Promise<HistoryEntry>;
  deleteEntry: (id: string) => Promise<void>;
  /** Removes the entries whose `visitedAt` is earlier than `before`. */
  clearHistory: (before: string) => Promise<void>;
}

export function createHistoryService(
  { callApi }: ApiClient,
  token: string
): HistoryService {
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
    deleteEntry: id =>
      callApi(
        { method: 'DELETE', path: `/history/${id}`, token },
        noContentSchema
      ),
    clearHistory: before => {
      const path = `/history?before=${encodeURIComponent(before)}`;
      return callApi({ method: 'DELETE', path, token }, noContentSchema);
    },
  };
}

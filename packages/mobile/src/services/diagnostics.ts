// The /diagnostics route. It never carries the token.
import type { DiagnosticsReport } from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

export function sendDiagnosticsReport(
  { callApi }: ApiClient,
  body: DiagnosticsReport
): Promise<void> {
  return callApi(
    { method: 'POST', path: '/diagnostics', body },
    noContentSchema
  );
}

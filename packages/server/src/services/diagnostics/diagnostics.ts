// Stores opt-in diagnostics, which are keyed only by a random install id.
import type { DiagnosticsReport } from '@noonward/shared';
import type { Queryable } from '../db/tables';

export const DIAGNOSTICS_RETENTION_DAYS = 30;

export class DiagnosticsService {
  constructor(private readonly db: Queryable) {}

  async storeReport(report: DiagnosticsReport): Promise<void> {
    await this.db
      .insertInto('diagnosticReports')
      .values({ ...report, receivedOn: new Date() })
      .execute();
  }
}

// POST /diagnostics: opt-in event names. It reads no token and no client address.
import { diagnosticsReportSchema } from '@noonward/shared';
import { Router } from 'express';
import { parseInput } from '../middleware/parseInput';
import type { Services } from '../services';

export function buildDiagnosticsRouter({ diagnostics }: Services): Router {
  return Router().post('/', async (request, response) => {
    const report = parseInput(diagnosticsReportSchema, request.body);
    await diagnostics.storeReport(report);
    response.sendStatus(204);
  });
}

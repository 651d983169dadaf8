// Opt-in diagnostics. Event names are a fixed list, so no user data can be sent.
import { z } from 'zod';

export const MAX_DIAGNOSTIC_BATCH_SIZE = 100;

const diagnosticEventSchema = z.enum([
  'app_started',
  'guidance_started',
  'guidance_arrived',
  'guidance_stopped',
  'off_route',
  'location_uncertain',
  'write_refused',
  'wearable_connected',
  'wearable_disconnected',
]);
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;

const versionSchema = z.string().regex(/^[\w .()+-]{1,40}$/);

export const diagnosticsReportSchema = z.object({
  installId: z.uuid(),
  appVersion: versionSchema.optional(),
  osVersion: versionSchema.optional(),
  events: z.array(diagnosticEventSchema).max(MAX_DIAGNOSTIC_BATCH_SIZE),
});
export type DiagnosticsReport = z.infer<typeof diagnosticsReportSchema>;

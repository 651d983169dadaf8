// Validates a request's body, query or path parameters.
import { describeInputIssue } from '@noonward/shared';
import type { z } from 'zod';
import { HttpError } from '../services/httpError';

/** Returns the parsed `input`, or throws a 400 whose message can be spoken. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = schema.safeParse(input, { error: describeInputIssue });
  if (result.success) return result.data;
  throw new HttpError(400, 'bad_request', result.error.issues[0].message);
}

// Builds the errors that the in-memory backend's routes throw.
import {
  describeInputIssue,
  REFUSALS,
  type RefusalCode,
} from '@noonward/shared';
import type { z } from 'zod';
import { ApiError } from '../../src/services/apiError';

export function createRefusal(
  code: RefusalCode,
  message: string = REFUSALS[code].message
) {
  return new ApiError('refused', message, REFUSALS[code].status, code);
}

export function validateInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
) {
  const { data, error } = schema.safeParse(input, {
    error: describeInputIssue,
  });
  if (error) throw createRefusal('bad_request', error.issues[0].message);
  return data;
}

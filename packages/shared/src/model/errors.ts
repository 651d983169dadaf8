// The body of every non-2xx API response.
import { z } from 'zod';

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    /** A sentence that the app can speak unchanged. */
    message: z.string(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

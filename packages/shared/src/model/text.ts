// The base schema for client-supplied text that reaches the database.
import { z } from 'zod';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

export const textSchema = z
  .string()
  .refine(isStorableText, 'The text has a character that cannot be used.');

// One versioned JSON value in the phone's storage.
import { z } from 'zod';
import type { KeyValueStorage } from '../devices/storage';

const FORMAT_VERSION = 1;

interface StoredValue<Value> {
  /** Resolves null when nothing is stored or the stored value is invalid. */
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
  deleteValue: () => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): StoredValue<Value> {
  const envelopeSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    value: schema,
  });
  const backupKey = `${key}.invalid`;
  return {
    readValue: async () => {
      const json = await storage.getItem(key);
      if (json === null) return null;
      try {
        return envelopeSchema.parse(JSON.parse(json)).value;
      } catch {
        // The next write replaces `key`; the backup keeps the data recoverable.
        await storage.setItem(backupKey, json);
        return null;
      }
    },
    writeValue: value =>
      storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    deleteValue: async () => {
      await Promise.all([
        storage.removeItem(key),
        storage.removeItem(backupKey),
      ]);
    },
  };
}

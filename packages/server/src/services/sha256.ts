// SHA-256 in hex, for tokens, rate limit keys and firmware files.
import { createHash } from 'node:crypto';

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

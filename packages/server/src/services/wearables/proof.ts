// The registration proof, which the factory stores in each wearable.
import { createHmac, timingSafeEqual } from 'node:crypto';

export function computeProof(serial: string, factorySecret: string): string {
  return createHmac('sha256', factorySecret).update(serial).digest('hex');
}

export function isValidProof(
  proof: string,
  serial: string,
  factorySecret: string
): boolean {
  const expected = Buffer.from(computeProof(serial, factorySecret));
  const actual = Buffer.from(proof.toLowerCase());
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

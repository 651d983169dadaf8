// The format of the search index's tokens. A token starts with a scope, so a
// query reads only the entries of nearby grid cells or of one house number.
import type { Bounds } from '../geometry';

const CELL_SIZE_DEG = 0.5;

export const GLOBAL_SCOPE = '*';

export function getCellScopes([west, south, east, north]: Bounds): string[] {
  const toCell = (degrees: number): number =>
    Math.floor(degrees / CELL_SIZE_DEG);
  const scopes: string[] = [];
  for (let row = toCell(south); row <= toCell(north); row++) {
    for (let column = toCell(west); column <= toCell(east); column++) {
      scopes.push(`${row},${column}`);
    }
  }
  return scopes;
}

export function getHouseNumberScope(numberKey: string): string {
  return `#${numberKey}`;
}

/** The scope in which "12" finds "12A" and "10-14". */
export function getRelatedNumberScope(numberKey: string): string {
  return `%${numberKey}`;
}

/** Matches a whole name or kind, joined by `joinWords`. */
export function formatKeyToken(scope: string, key: string): string {
  return `'${scope}=${key}'`;
}

/** Matches one word of a name (weight A) or of a kind. */
export function formatWordToken(scope: string, word: string): string {
  return `'${scope} ${word}'`;
}

/** Matches one word of a street, town or postcode. It only narrows other matches, so it has no scope. */
export function formatContextToken(word: string): string {
  return `'~${word}'`;
}

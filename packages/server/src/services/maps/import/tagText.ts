// Reads names and addresses from tags.
import type { Tags } from '../osm/types';

/** OpenStreetMap's own limit on a tag value. */
const MAX_TEXT_LENGTH = 255;

/** Name keys, alone or with a language such as `:sv` or `:ja-Latn`. */
const NAME_KEY_PATTERN =
  /^((alt|int|loc|nat|official|reg|short)_name|name|brand)(:([a-z]{2,3}([-_]\w+)*|left|right))?$/;

export interface Address {
  houseNumber: string | undefined;
  street: string;
}

export function cleanText(text: string | undefined): string | undefined {
  return (
    text
      ?.replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, MAX_TEXT_LENGTH) || undefined
  );
}

/** Returns every name that a search can use. The first is the one to speak. */
export function readNames(tags: Tags): string[] {
  const nameKeys = Object.keys(tags).filter(key => NAME_KEY_PATTERN.test(key));
  if (nameKeys.length === 0) return [];
  const names = new Set([tags.name, tags['name:en'], tags.brand]);
  for (const key of nameKeys.sort()) {
    for (const name of tags[key]?.split(/;| \/ /) ?? []) names.add(name);
  }
  return [...names].map(cleanText).filter(name => name !== undefined);
}

/** Removes the floor or unit from a value such as "5, 2nd floor", but keeps a list such as "5, 7". */
function cleanHouseNumber(text: string | undefined): string | undefined {
  const [first, ...others] = cleanText(text)?.split(/\s*[,;]\s*/) ?? [''];
  if (!/[\p{L}\p{N}]/u.test(first)) return undefined;
  return [first, ...others.filter(part => /^\d+ ?\p{L}?$/u.test(part))].join(
    ', '
  );
}

export function readAddress(tags: Tags): Address | undefined {
  const street = cleanText(tags['addr:street'] ?? tags['addr:place']);
  if (!street) return undefined;
  return { street, houseNumber: cleanHouseNumber(tags['addr:housenumber']) };
}

export function formatAddress({ houseNumber, street }: Address): string {
  return houseNumber ? `${houseNumber} ${street}` : street;
}

// A place or an address during an import, before it becomes a table row.
import type { Classification } from './classifyPlace';
import type { MapObject } from './mapObjects';
import type { Address } from './tagText';

export interface MappedPlace {
  /** The object that gives the place its id and position. */
  object: MapObject;
  /** Other objects that map the same place. */
  duplicates: MapObject[];
  /** The first is the one to speak. Empty for an unnamed place. */
  names: string[];
  /** The canonical key of the spoken name. */
  nameKey: string;
  classification: Classification;
  address: Address | undefined;
}

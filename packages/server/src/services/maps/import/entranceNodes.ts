// Reads public entrances and gates from the tags of an outline's nodes.
import type { Point } from '@noonward/shared';
import { getNodePoint } from '../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../osm/types';
import type { TargetPlace } from '../routing';
import { getCanonicalKey } from '../search/synonyms';
import type { Shape } from '../shapes';
import { classifyPlace, isPrivate } from './classifyPlace';
import { listMapObjects, type MapObject } from './mapObjects';
import type { MappedPlace } from './mappedPlace';

export type Entrance = TargetPlace['entrances'][number];

const NON_PUBLIC_ENTRANCE_PATTERN =
  /^(no|exit|emergency|service|delivery|garage|parking|staff|private)$/;
const RESIDENTIAL_ENTRANCE_PATTERN = /^(home|staircase)$/;

export interface EntranceNode {
  entrance: Entrance;
  tags: Tags;
}

export interface Building {
  shape: Shape;
  tags: Tags;
  entranceNodes: EntranceNode[];
}

function getEntranceKind(tags: Tags): Entrance['kind'] | null {
  const { entrance = '', barrier, railway, locked } = tags;
  if (isPrivate(tags) || locked === 'yes') return null;
  if (NON_PUBLIC_ENTRANCE_PATTERN.test(entrance)) return null;
  if (entrance === 'main') return 'mainEntrance';
  if (barrier?.endsWith('gate')) return 'gate';
  const isEntrance =
    entrance || barrier === 'entrance' || railway?.endsWith('_entrance');
  return isEntrance ? 'entrance' : null;
}

function readEntranceNode(position: Point, tags: Tags): EntranceNode[] {
  const kind = getEntranceKind(tags);
  return kind ? [{ entrance: { ...position, kind }, tags }] : [];
}

/** Returns the entrances on an outline, or a node itself if it is one. */
export function listEntranceNodes(
  nodes: OsmNodes,
  object: MapObject
): EntranceNode[] {
  if (!object.outline) return readEntranceNode(object.position, object.tags);
  const nodeIndexes = new Set(object.outline.flatMap(line => [...line]));
  return [...nodeIndexes].flatMap(nodeIndex => {
    const tags = nodes.tagsByIndex.get(nodeIndex);
    return tags ? readEntranceNode(getNodePoint(nodes, nodeIndex), tags) : [];
  });
}

export function listBuildingsWithEntrances(extract: OsmExtract): Building[] {
  const buildings: Building[] = [];
  for (const object of listMapObjects(extract, tags => 'building' in tags)) {
    const { shape, tags } = object;
    const entranceNodes = listEntranceNodes(extract.nodes, object);
    if (shape.isArea && entranceNodes.length > 0) {
      buildings.push({ shape, tags, entranceNodes });
    }
  }
  return buildings;
}

/** Returns whether an entrance's own tags assign it to another business, or to the flats above one. */
export function isTaggedForOtherPlace(
  { tags }: EntranceNode,
  place: MappedPlace
): boolean {
  // A station entrance is a place too, but its name is that of the entrance.
  if (tags.name && !tags.railway && classifyPlace(tags)?.category) {
    return getCanonicalKey(tags.name) !== place.nameKey;
  }
  return (
    place.classification.category !== null &&
    RESIDENTIAL_ENTRANCE_PATTERN.test(tags.entrance ?? '')
  );
}

// Reads public entrances and gates from the tags of an outline's nodes.
import type { Point } from '@noonward/shared';
import { getNodePoint } from '../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../osm/types';
import type { TargetPlace } from '../routing';
import { getCanonicalKey } from '../search/synonyms';
import type { Shape } from '../shapes';
import { classifyPlace, isPrivate } from './classifyPlace';
import {
  createOutlineShape,
  listOutlinedObjects,
  type MapObject,
} from './mapObjects';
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

function listOutlineEntrances(
  nodes: OsmNodes,
  outline: number[][]
): EntranceNode[] {
  const nodeIndexes = new Set(outline.flat());
  return [...nodeIndexes].flatMap(nodeIndex => {
    const tags = nodes.tagsByIndex.get(nodeIndex);
    return tags ? readEntranceNode(getNodePoint(nodes, nodeIndex), tags) : [];
  });
}

/** Returns the entrances on an outline, or a node itself if it is one. */
export function listEntranceNodes(
  nodes: OsmNodes,
  { outline, position, tags }: MapObject
): EntranceNode[] {
  return outline
    ? listOutlineEntrances(nodes, outline)
    : readEntranceNode(position, tags);
}

export function listBuildingsWithEntrances(extract: OsmExtract): Building[] {
  const buildings: Building[] = [];
  for (const { tags, outline } of listOutlinedObjects(
    extract,
    objectTags => 'building' in objectTags
  )) {
    const entranceNodes = listOutlineEntrances(extract.nodes, outline);
    if (entranceNodes.length === 0) continue;
    const shape = createOutlineShape(extract.nodes, outline);
    if (shape.isArea) buildings.push({ shape, tags, entranceNodes });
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

// Creates the houses that an `addr:interpolation` way stands for.
import { createPolyline, getPointAtOffset } from '@noonward/shared';
import { getLonLats } from '../osm/geometry';
import type { OsmExtract, OsmNodes, OsmWay, Tags } from '../osm/types';
import { createPointShape } from '../shapes';
import type { MapObject } from './mapObjects';

const STEPS_BY_METHOD = new Map<string | undefined, number>([
  ['all', 1],
  ['even', 2],
  ['odd', 2],
]);
/** A denser range lists possible numbers, not houses. */
const MIN_HOUSE_SPACING_M = 1;

interface NumberedVertex {
  vertexIndex: number;
  houseNumber: number;
  tags: Tags;
}

function listNumberedVertices(nodes: OsmNodes, way: OsmWay): NumberedVertex[] {
  return way.nodeIndexes
    .map((nodeIndex, vertexIndex) => {
      const tags = nodes.tagsByIndex.get(nodeIndex) ?? {};
      return {
        vertexIndex,
        houseNumber: Number(tags['addr:housenumber']),
        tags,
      };
    })
    .filter(vertex => Number.isSafeInteger(vertex.houseNumber));
}

function* listHousesBetween(
  nodes: OsmNodes,
  way: OsmWay,
  step: number,
  start: NumberedVertex,
  end: NumberedVertex
): Generator<MapObject> {
  const line = createPolyline(
    getLonLats(
      nodes,
      way.nodeIndexes.slice(start.vertexIndex, end.vertexIndex + 1)
    )
  );
  const span = Math.abs(end.houseNumber - start.houseNumber);
  if (span % step !== 0 || (line.lengthM * step) / span < MIN_HOUSE_SPACING_M)
    return;
  const direction = Math.sign(end.houseNumber - start.houseNumber);
  for (let offset = step; offset < span; offset += step) {
    const houseNumber = String(start.houseNumber + direction * offset);
    const position = getPointAtOffset(line, (line.lengthM * offset) / span);
    const tags = {
      'addr:housenumber': houseNumber,
      'addr:street': start.tags['addr:street'] ?? way.tags['addr:street'],
      'addr:city': start.tags['addr:city'],
    };
    yield {
      id: `way/${way.id}/${houseNumber}`,
      tags,
      position,
      shape: createPointShape(position),
      outline: null,
    };
  }
}

export function listInterpolatedHouses({
  nodes,
  ways,
}: OsmExtract): MapObject[] {
  // A way whose numbers double back would repeat an id.
  const housesById = new Map<string, MapObject>();
  for (const way of ways) {
    const step = STEPS_BY_METHOD.get(way.tags['addr:interpolation']);
    if (!step) continue;
    const vertices = listNumberedVertices(nodes, way);
    const houses = vertices
      .slice(1)
      .flatMap((end, index) => [
        ...listHousesBetween(nodes, way, step, vertices[index], end),
      ]);
    for (const house of houses) housesById.set(house.id, house);
  }
  return [...housesById.values()];
}

// Assembles elements, listed in any order, into an extract.
import { joinRings } from './joinRings';
import { findNodeIndex, MISSING_NODE, NodeCollector } from './nodeCollector';
import type {
  OsmElement,
  OsmExtract,
  OsmMultipolygon,
  OsmNodes,
  OsmWay,
  RelationElement,
  WayElement,
} from './types';

/** Returns each unbroken run of two or more nodes that are in the extract. */
function splitAtMissingNodes(refs: number[], nodes: OsmNodes): Int32Array[] {
  const runs: number[][] = [[]];
  for (const ref of refs) {
    const nodeIndex = findNodeIndex(nodes.ids, ref);
    const run = runs[runs.length - 1];
    if (nodeIndex === MISSING_NODE) runs.push([]);
    else if (nodeIndex !== run.at(-1)) run.push(nodeIndex);
  }
  return runs.filter(run => run.length >= 2).map(run => new Int32Array(run));
}

/** Overpass can list an element a second time without its tags. */
function storeElement<Element extends OsmElement>(
  elementsById: Map<number, Element>,
  element: Element
): void {
  if (element.tags || !elementsById.has(element.id)) {
    elementsById.set(element.id, element);
  }
}

function sortById<Element extends OsmElement>(
  elementsById: Map<number, Element>
): Element[] {
  return [...elementsById.values()].sort(
    (first, second) => first.id - second.id
  );
}

export class ExtractBuilder {
  private readonly nodeCollector = new NodeCollector();
  private readonly waysById = new Map<number, WayElement>();
  private readonly relationsById = new Map<number, RelationElement>();

  addElement(element: OsmElement): void {
    if (element.type === 'node') this.nodeCollector.addNode(element);
    else if (element.type === 'way') storeElement(this.waysById, element);
    else storeElement(this.relationsById, element);
  }

  buildExtract(): OsmExtract {
    const nodes = this.nodeCollector.buildNodes();
    const relations = sortById(this.relationsById);
    for (const relation of relations) {
      if (relation.tags?.type === 'associatedStreet')
        this.applyAssociatedStreet(relation, nodes);
    }
    const multipolygons = relations
      .filter(relation => relation.tags?.type === 'multipolygon')
      .map(relation => this.buildMultipolygon(relation, nodes))
      .filter(({ outerRings }) => outerRings.length > 0);
    return { nodes, ways: this.buildWays(nodes), multipolygons };
  }

  private buildWays(nodes: OsmNodes): OsmWay[] {
    return sortById(this.waysById).flatMap(({ id, tags, refs }) =>
      tags
        ? splitAtMissingNodes(refs, nodes).map(nodeIndexes => ({
            id,
            tags,
            nodeIndexes,
          }))
        : []
    );
  }

  private buildMultipolygon(
    { id, tags = {}, members }: RelationElement,
    nodes: OsmNodes
  ): OsmMultipolygon {
    const outerLines: Int32Array[] = [];
    const innerLines: Int32Array[] = [];
    for (const { type, ref, role } of members) {
      const way = type === 'way' && this.waysById.get(ref);
      if (!way) continue;
      const lines = role === 'inner' ? innerLines : outerLines;
      lines.push(...splitAtMissingNodes(way.refs, nodes));
    }
    return {
      id,
      tags,
      outerRings: joinRings(outerLines),
      innerRings: joinRings(innerLines),
    };
  }

  /** Gives each house the `addr:street` that the relation states once for all. */
  private applyAssociatedStreet(
    { tags, members }: RelationElement,
    nodes: OsmNodes
  ): void {
    const streetTag = { 'addr:street': tags?.name };
    for (const { type, ref, role } of members) {
      if (role !== 'house') continue;
      if (type === 'node') {
        const nodeIndex = findNodeIndex(nodes.ids, ref);
        const houseTags = nodes.tagsByIndex.get(nodeIndex);
        if (houseTags)
          nodes.tagsByIndex.set(nodeIndex, { ...streetTag, ...houseTags });
      } else {
        const house = (type === 'way' ? this.waysById : this.relationsById).get(
          ref
        );
        if (house) house.tags = { ...streetTag, ...house.tags };
      }
    }
  }
}

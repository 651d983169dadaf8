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
function splitAtMissingNodes(refs: number[], nodes: OsmNodes): number[][] {
  const nodeIndexes = refs
    .filter((ref, index) => index === 0 || ref !== refs[index - 1])
    .map(ref => findNodeIndex(nodes.ids, ref));
  const runs: number[][] = [];
  let start = 0;
  while (start < nodeIndexes.length) {
    const gap = nodeIndexes.indexOf(MISSING_NODE, start);
    const end = gap < 0 ? nodeIndexes.length : gap;
    if (end - start >= 2) runs.push(nodeIndexes.slice(start, end));
    start = end + 1;
  }
  return runs;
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
    const ways: OsmWay[] = [];
    for (const { id, tags, refs } of sortById(this.waysById)) {
      if (!tags) continue;
      for (const nodeIndexes of splitAtMissingNodes(refs, nodes)) {
        ways.push({ id, tags, nodeIndexes });
      }
    }
    return ways;
  }

  private buildMultipolygon(
    { id, tags = {}, members }: RelationElement,
    nodes: OsmNodes
  ): OsmMultipolygon {
    const outerLines: number[][] = [];
    const innerLines: number[][] = [];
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

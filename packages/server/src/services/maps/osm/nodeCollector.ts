// Collects nodes in any order into typed arrays sorted by id.
import type { NodeElement, OsmNodes, Tags } from './types';

const INITIAL_CAPACITY = 4096;
/** A record is id, lat, lon. */
const RECORD_LENGTH = 3;

export const MISSING_NODE = -1;

/** Binary search: a Map is slower to fill and holds at most 2^24 entries. */
export function findNodeIndex(sortedIds: Float64Array, id: number): number {
  let low = 0;
  let high = sortedIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) low = middle + 1;
    else high = middle;
  }
  return sortedIds[low] === id ? low : MISSING_NODE;
}

export class NodeCollector {
  private records = new Float64Array(INITIAL_CAPACITY * RECORD_LENGTH);
  private recordCount = 0;
  private readonly taggedNodes: { id: number; tags: Tags }[] = [];

  addNode({ id, lat, lon, tags }: NodeElement): void {
    const offset = this.recordCount++ * RECORD_LENGTH;
    if (offset === this.records.length) {
      const grownRecords = new Float64Array(offset * 2);
      grownRecords.set(this.records);
      this.records = grownRecords;
    }
    this.records[offset] = id;
    this.records[offset + 1] = lat;
    this.records[offset + 2] = lon;
    if (tags) this.taggedNodes.push({ id, tags });
  }

  /** A node that is listed twice, once without tags as Overpass does, keeps its tags. */
  buildNodes(): OsmNodes {
    const ids = this.getSortedUniqueIds();
    const lats = new Float64Array(ids.length);
    const lons = new Float64Array(ids.length);
    for (let recordIndex = 0; recordIndex < this.recordCount; recordIndex++) {
      const offset = recordIndex * RECORD_LENGTH;
      const nodeIndex = findNodeIndex(ids, this.records[offset]);
      lats[nodeIndex] = this.records[offset + 1];
      lons[nodeIndex] = this.records[offset + 2];
    }
    const tagsByIndex = new Map(
      this.taggedNodes
        .toSorted((first, second) => first.id - second.id)
        .map(({ id, tags }) => [findNodeIndex(ids, id), tags])
    );
    return { count: ids.length, ids, lats, lons, tagsByIndex };
  }

  private getSortedUniqueIds(): Float64Array {
    const ids = new Float64Array(this.recordCount)
      .map((_, index) => this.records[index * RECORD_LENGTH])
      .sort();
    let uniqueCount = 0;
    for (const id of ids) {
      if (id !== ids[uniqueCount - 1]) ids[uniqueCount++] = id;
    }
    return ids.subarray(0, uniqueCount);
  }
}

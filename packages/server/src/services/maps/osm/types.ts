// An OpenStreetMap extract in memory: the input to the search tables and the
// routing graph. Nodes are addressed by dense index, because ids exceed 2^32.
export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmNodes {
  count: number;
  ids: Float64Array;
  lats: Float64Array;
  lons: Float64Array;
  /** Has an entry only for tagged nodes. */
  tagsByIndex: Map<number, Tags>;
}

/** A clipped way appears once for each unbroken run of two or more nodes. */
export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIndexes: number[];
}

/** Rings are node indexes. A clipped ring's first and last nodes differ. */
export interface OsmMultipolygon {
  id: number;
  tags: Tags;
  outerRings: number[][];
  innerRings: number[][];
}

export interface OsmExtract {
  nodes: OsmNodes;
  ways: OsmWay[];
  multipolygons: OsmMultipolygon[];
}

export interface RelationMember {
  type: string;
  ref: number;
  role: string;
}

export interface NodeElement {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface WayElement {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface RelationElement {
  type: 'relation';
  id: number;
  members: RelationMember[];
  tags?: Tags;
}

/** An object as a file lists it, with references by id. */
export type OsmElement = NodeElement | WayElement | RelationElement;

// Decodes a stream of OpenStreetMap XML bytes into elements.
import { SaxesParser } from 'saxes';
import type { NodeElement, OsmElement } from './types';

type Attributes = Record<string, string | undefined>;

/** Depth of nodes, ways and relations; the root element has depth 1. */
const ELEMENT_DEPTH = 2;

class OsmXmlReader {
  readonly parser = new SaxesParser();
  private readonly onElement: (element: OsmElement) => void;
  private depth = 0;
  private element: OsmElement | null = null;
  private tags: Record<string, string> | undefined;

  constructor(onElement: (element: OsmElement) => void) {
    this.onElement = onElement;
    this.parser.on('opentag', tag => this.openTag(tag.name, tag.attributes));
    this.parser.on('closetag', () => this.closeTag());
    this.parser.on('text', checkOverpassRemark);
    this.parser.on('error', cause => {
      throw new Error(
        `it is truncated, or is not OpenStreetMap XML (line ${cause.message})`,
        { cause }
      );
    });
  }

  private openTag(name: string, attributes: Attributes): void {
    this.depth++;
    if (this.depth === 1 && name !== 'osm') {
      throw new Error(
        `it is not an OpenStreetMap extract: its root element is <${name}>, not <osm>`
      );
    }
    if (this.depth === ELEMENT_DEPTH) {
      this.element = isDeleted(attributes)
        ? null
        : this.readElement(name, attributes);
      this.tags = undefined;
    } else if (this.depth === ELEMENT_DEPTH + 1 && this.element) {
      this.readChild(this.element, name, attributes);
    }
  }

  private closeTag(): void {
    if (this.depth === ELEMENT_DEPTH && this.element) {
      this.element.tags = this.tags;
      this.onElement(this.element);
    }
    this.depth--;
  }

  private readElement(type: string, attributes: Attributes): OsmElement | null {
    switch (type) {
      case 'node':
        return this.readNode(this.readNumber(attributes, 'id'), attributes);
      case 'way':
        return { type, id: this.readNumber(attributes, 'id'), refs: [] };
      case 'relation':
        return { type, id: this.readNumber(attributes, 'id'), members: [] };
      default:
        return null;
    }
  }

  private readChild(
    element: OsmElement,
    name: string,
    attributes: Attributes
  ): void {
    if (name === 'tag' && attributes.k && attributes.v) {
      this.tags ??= {};
      // V8 slices share their parent string, so an uncloned value retains its whole chunk.
      this.tags[attributes.k] = structuredClone(attributes.v);
    } else if (name === 'nd' && element.type === 'way') {
      const ref = this.readNumber(attributes, 'ref');
      element.refs.push(ref);
      // Overpass's "out geom" gives positions here instead of listing the nodes.
      if (attributes.lat) this.onElement(this.readNode(ref, attributes));
    } else if (name === 'member' && element.type === 'relation') {
      const { type = '', role = '' } = attributes;
      element.members.push({
        type,
        role,
        ref: this.readNumber(attributes, 'ref'),
      });
    }
  }

  private readNode(id: number, attributes: Attributes): NodeElement {
    return {
      type: 'node',
      id,
      lat: this.readNumber(attributes, 'lat', 90),
      lon: this.readNumber(attributes, 'lon', 180),
    };
  }

  private readNumber(
    attributes: Attributes,
    name: string,
    maxMagnitude: number = Number.MAX_SAFE_INTEGER
  ): number {
    const text = attributes[name] ?? '';
    const value = Number(text);
    if (text.trim() !== '' && Math.abs(value) <= maxMagnitude) return value;
    throw new Error(
      `line ${this.parser.line} has a missing or invalid ${name} ("${text}")`
    );
  }
}

/** JOSM marks a deletion with `action`, and the OpenStreetMap API with `visible`. */
function isDeleted({ action, visible }: Attributes): boolean {
  return action === 'delete' || visible === 'false';
}

/** Overpass ends an interrupted export with well-formed XML and a remark. */
function checkOverpassRemark(text: string): void {
  if (text.includes('runtime error')) {
    throw new Error(`it is an incomplete Overpass export (${text.trim()})`);
  }
}

export async function parseXml(
  bytes: AsyncIterable<Buffer>,
  onElement: (element: OsmElement) => void
): Promise<void> {
  const { parser } = new OsmXmlReader(onElement);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) {
    parser.write(decoder.decode(chunk, { stream: true }));
  }
  parser.close();
}

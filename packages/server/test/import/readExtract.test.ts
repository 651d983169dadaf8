// Reading extracts as people get them, and refusing files that are not whole extracts.
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import { readExtract } from '../../src/services/maps/osm/readExtract';
import { FIXTURE_DIRECTORY, VILLAGE_PBF, VILLAGE_XML } from './village';

const STREET_TAGS = '<tag k="highway" v="residential"/>';

function readContent(content, fileName = 'map.osm') {
  return withTemporaryFile(fileName, content, filePath =>
    readExtract(filePath)
  );
}

function readElements(...elements) {
  return readContent(`<osm version="0.6">${elements.join('\n')}</osm>`);
}

function formatNodes(...ids) {
  return ids
    .map(id => `<node id="${id}" lat="52" lon="${id / 1000}"/>`)
    .join('');
}

function formatStreet(attributes, ...refs) {
  return `<way ${attributes}>${refs.map(ref => `<nd ref="${ref}"/>`).join('')}${STREET_TAGS}</way>`;
}

function listWayNodeIds({ nodes, ways }) {
  return ways.map(way =>
    Array.from(way.nodeIndexes, index => nodes.ids[index])
  );
}

describe('gives the same extract as plain XML for', () => {
  test.each([
    ['PBF', 'map.osm.pbf', VILLAGE_PBF],
    ['gzip', 'map.osm.gz', gzipSync(VILLAGE_XML)],
    ['an upper-case file name', 'MAP.OSM.PBF', VILLAGE_PBF],
    ['a file name without an extension', 'map', VILLAGE_XML],
    [
      'a byte order mark and CRLF',
      'map.osm',
      `\uFEFF${VILLAGE_XML.replaceAll('\n', '\r\n')}`,
    ],
    ['single quotes', 'map.osm', VILLAGE_XML.replaceAll('"', "'")],
    ['character references', 'map.osm', VILLAGE_XML.replace('ë', '&#235;')],
  ])('%s', async (_description, fileName, content) => {
    expect(await readContent(content, fileName)).toEqual(
      await readContent(VILLAGE_XML)
    );
  });

  test('elements in any order', async () => {
    const expected = await readContent(VILLAGE_XML);
    const elements = VILLAGE_XML.match(
      /<node [^>]*\/>|<(node|way|relation) .*?<\/\1>/gs
    );
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray([...elements], { minLength: elements.length }),
        async shuffledElements => {
          expect(await readElements(...shuffledElements)).toEqual(expected);
        }
      ),
      { seed: 1, numRuns: 25 }
    );
  });
});

test('keeps ids above 2^32', async () => {
  const { nodes } = await readContent(VILLAGE_PBF, 'map.osm.pbf');
  expect(nodes.ids.at(-1)).toBe(12_000_000_001);
});

test('joins the member ways of a multipolygon into a closed ring', async () => {
  const { nodes, multipolygons } = await readContent(VILLAGE_XML);
  const rings = multipolygons[0].outerRings.map(ring =>
    Array.from(ring, index => nodes.ids[index])
  );
  expect(rings).toEqual([[3, 4, 5, 6, 3]]);
});

test('reads the negative ids of a JOSM save', async () => {
  const extract = await readElements(
    formatNodes(-1, -2, 3),
    formatStreet('id="-1" action="modify"', -1, -2, 3)
  );
  expect(listWayNodeIds(extract)).toEqual([[-1, -2, 3]]);
});

test.each(['action="delete"', 'visible="false"'])(
  'omits objects marked %s',
  async marker => {
    const extract = await readElements(
      formatNodes(1, 2, 3),
      `<node id="4" ${marker}><tag k="amenity" v="atm"/></node>`,
      formatStreet('id="1"', 1, 2),
      formatStreet(`id="2" ${marker}`, 2, 3)
    );
    expect(listWayNodeIds(extract)).toEqual([[1, 2]]);
    expect(extract.nodes.tagsByIndex.size).toBe(0);
  }
);

test('keeps the unbroken runs of a clipped way, and never bridges a gap', async () => {
  const extract = await readElements(
    formatNodes(1, 2, 4, 6, 7),
    formatStreet('id="1"', 1, 2, 3, 4, 5, 6, 7)
  );
  expect(listWayNodeIds(extract)).toEqual([
    [1, 2],
    [6, 7],
  ]);
});

test('keeps the tags of a node that Overpass lists again without them', async () => {
  const taggedNode =
    '<node id="1" lat="52" lon="0.001"><tag k="highway" v="crossing"/></node>';
  const { nodes } = await readElements(
    taggedNode,
    formatStreet('id="1"', 1, 2),
    formatNodes(1, 2)
  );
  expect([...nodes.tagsByIndex]).toEqual([[0, { highway: 'crossing' }]]);
});

test('reads the positions that Overpass writes inside a way', async () => {
  const extract = await readElements(
    `<way id="1"><nd ref="1" lat="52" lon="0"/><nd ref="2" lat="52" lon="0.001"/>${STREET_TAGS}</way>`
  );
  expect(listWayNodeIds(extract)).toEqual([[1, 2]]);
});

test('gives a house the street of its associatedStreet relation', async () => {
  const { nodes } = await readElements(
    formatNodes(1, 2),
    formatStreet('id="1"', 1, 2),
    '<node id="3" lat="52" lon="0"><tag k="addr:housenumber" v="5"/></node>',
    '<relation id="1"><member type="node" ref="3" role="house"/>',
    '<tag k="type" v="associatedStreet"/><tag k="name" v="Rue Haute"/></relation>'
  );
  expect([...nodes.tagsByIndex.values()]).toEqual([
    { 'addr:housenumber': '5', 'addr:street': 'Rue Haute' },
  ]);
});

describe('refuses', () => {
  test.each([
    ['an empty file', 'map.osm', '', 'the file is empty'],
    [
      'truncated XML',
      'map.osm',
      VILLAGE_XML.replace('</osm>', ''),
      'truncated',
    ],
    [
      'truncated gzip',
      'map.osm.gz',
      gzipSync(VILLAGE_XML).subarray(0, -4),
      'gzip data is truncated',
    ],
    ['XML named as gzip', 'map.osm.gz', VILLAGE_XML, 'not valid gzip'],
    [
      'XML named as PBF',
      'map.osm.pbf',
      VILLAGE_XML,
      'is not a zlib-compressed OpenStreetMap PBF',
    ],
    ['PBF named as XML', 'map.osm', VILLAGE_PBF, 'must end in .pbf'],
    [
      'Latin-1 text',
      'map.osm',
      Buffer.from(VILLAGE_XML, 'latin1'),
      'not UTF-8',
    ],
    [
      'a web page',
      'map.osm',
      '<html><body>Too many nodes</body></html>',
      'root element is <html>',
    ],
    [
      'a gzipped change file',
      'map.osc.gz',
      gzipSync('<osmChange/>'),
      'root element is <osmChange>',
    ],
    ['JSON', 'map.osm', '{"elements": []}', 'not OpenStreetMap XML'],
    ['a bzip2 archive', 'map.osm.bz2', 'BZh9', 'Decompress it'],
    [
      'a file with no streets',
      'map.osm',
      `<osm>${formatNodes(1, 2)}</osm>`,
      'no streets',
    ],
    [
      'a decimal comma',
      'map.osm',
      VILLAGE_XML.replace('52.0001000', '52,0001'),
      'line 12 has a missing or invalid lat ("52,0001")',
    ],
    [
      'a latitude out of range',
      'map.osm',
      VILLAGE_XML.replace('52.0001000', '91'),
      'invalid lat',
    ],
    [
      'an interrupted Overpass export',
      'map.osm',
      VILLAGE_XML.replace(
        '</osm>',
        '<remark>runtime error: Query timed out</remark></osm>'
      ),
      'incomplete Overpass export',
    ],
  ])('%s', async (_description, fileName, content, expectedReason) => {
    await expect(readContent(content, fileName)).rejects.toThrow(
      expectedReason
    );
  });

  test('a PBF file cut inside any block', async () => {
    for (const length of [1, 10, 100, VILLAGE_PBF.length - 1]) {
      await expect(
        readContent(VILLAGE_PBF.subarray(0, length), 'map.osm.pbf')
      ).rejects.toThrow('truncated');
    }
  });

  test('a missing file', async () => {
    await expect(readExtract('absent.osm.pbf')).rejects.toThrow(
      'Cannot import absent.osm.pbf: the file does not exist.'
    );
  });

  test('a directory', async () => {
    await expect(readExtract(FIXTURE_DIRECTORY)).rejects.toThrow(
      'it is a directory'
    );
  });
});

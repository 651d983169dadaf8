// The town's roads, river and railway. The origin is where Mill Street meets Park Road.
import { drawNode, drawWay, type MapFeature, type XY } from '../mapDrawing';
import { sampleCurve } from './drawing';

function drawRoad(
  name: string,
  highway: string,
  sidewalk: string,
  ...positions: XY[]
): MapFeature {
  return drawWay({ name, highway, sidewalk }, ...positions);
}

const BRIDGE_STREET = {
  name: 'Bridge Street',
  highway: 'tertiary',
  sidewalk: 'both',
};

export const ROADS: MapFeature[] = [
  drawRoad('Park Road', 'secondary', 'separate', [-280, 0], [420, 0]),
  drawRoad('Mill Street', 'residential', 'separate', [0, -260], [0, 0]),
  drawRoad('Market Street', 'tertiary', 'separate', [200, 0], [200, 260]),
  drawRoad('Chapel Lane', 'residential', 'both', [90, 0], [90, 260]),
  drawRoad('High Street', 'tertiary', 'both', [-140, 260], [340, 260]),
  drawRoad('Station Approach', 'unclassified', 'both', [-140, 0], [-140, 400]),
  drawRoad('Quay Lane', 'residential', 'both', [-140, -260], [340, -260]),
  drawRoad('Foundry Yard', 'residential', 'left', [0, -180], [200, -180]),
  drawRoad(
    'Orchard Crescent',
    'residential',
    'both',
    [-230, 0],
    ...sampleCurve([-230, -50], [-230, -140], [-150, -140])
  ),
  drawRoad(
    'Orchard Crescent',
    'residential',
    'both',
    ...sampleCurve([-150, -140], [-70, -140], [-70, -50]),
    [-70, 0]
  ),
  drawRoad(
    'Castle Hill',
    'residential',
    'both',
    [340, 0],
    ...sampleCurve([340, 40], [380, 90], [380, 150])
  ),
  drawRoad(
    'Castle Hill',
    'residential',
    'both',
    ...sampleCurve([380, 150], [380, 250], [340, 260])
  ),
  drawRoad(
    'Meadow Way',
    'residential',
    'no',
    ...sampleCurve([0, -380], [90, -440], [200, -420])
  ),
  drawWay(BRIDGE_STREET, [200, 0], [200, -275]),
  drawWay(
    { ...BRIDGE_STREET, bridge: 'yes', layer: '1' },
    [200, -275],
    [200, -315]
  ),
  drawWay(BRIDGE_STREET, [200, -315], [200, -420]),

  drawWay(
    { waterway: 'river', name: 'River Lenn' },
    ...sampleCurve([-300, -340], [-200, -295], [-60, -295]),
    [420, -295]
  ),
  drawWay({ railway: 'rail' }, [-300, 330], [420, 330]),
  drawNode(
    {
      railway: 'level_crossing',
      'crossing:barrier': 'full',
      'crossing:bell': 'yes',
      'crossing:light': 'yes',
    },
    [-140, 330]
  ),
];

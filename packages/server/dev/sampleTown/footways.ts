// The town's separately mapped sidewalks, its crossings, and its paths.
import {
  drawNode,
  drawRectangle,
  drawWay,
  type MapFeature,
  type XY,
} from '../mapDrawing';
import { drawCrossing, sampleCurve } from './drawing';

const SOUNDED_SIGNALS = {
  crossing: 'traffic_signals',
  'traffic_signals:sound': 'yes',
  tactile_paving: 'yes',
};
const SILENT_SIGNALS = {
  crossing: 'traffic_signals',
  'traffic_signals:sound': 'no',
};
const ZEBRA = {
  crossing: 'uncontrolled',
  'crossing:markings': 'zebra',
  tactile_paving: 'yes',
};
const UNMARKED = { crossing: 'unmarked', tactile_paving: 'no' };
const ISLAND = { ...ZEBRA, 'crossing:island': 'yes' };
const UNTYPED = {};
const FOOTWAY = { highway: 'footway' };

function drawSidewalk(start: XY, end: XY): MapFeature {
  return drawWay({ ...FOOTWAY, footway: 'sidewalk' }, start, end);
}

const PARK_ROAD_NORTH_SIDE: MapFeature[] = [
  drawSidewalk([-280, 8], [-146, 8]),
  ...drawCrossing(UNTYPED, [-146, 8], [-134, 8]),
  drawSidewalk([-134, 8], [84, 8]),
  ...drawCrossing(ZEBRA, [84, 8], [96, 8]),
  drawSidewalk([96, 8], [194, 8]),
  ...drawCrossing(SOUNDED_SIGNALS, [194, 8], [206, 8]),
  drawSidewalk([206, 8], [334, 8]),
  ...drawCrossing(UNMARKED, [334, 8], [346, 8]),
  drawSidewalk([346, 8], [420, 8]),
];

const PARK_ROAD_SOUTH_SIDE: MapFeature[] = [
  drawSidewalk([-280, -8], [-236, -8]),
  ...drawCrossing(UNMARKED, [-236, -8], [-224, -8]),
  drawSidewalk([-224, -8], [-76, -8]),
  ...drawCrossing(UNMARKED, [-76, -8], [-64, -8]),
  drawSidewalk([-64, -8], [-6, -8]),
  ...drawCrossing(UNMARKED, [-6, -8], [6, -8]),
  drawSidewalk([6, -8], [194, -8]),
  ...drawCrossing(SILENT_SIGNALS, [194, -8], [206, -8]),
  drawSidewalk([206, -8], [420, -8]),
];

const SIDE_STREET_SIDEWALKS: MapFeature[] = [
  drawSidewalk([-6, -260], [-6, -8]),
  drawSidewalk([6, -260], [6, -186]),
  ...drawCrossing(UNMARKED, [6, -186], [6, -174]),
  drawSidewalk([6, -174], [6, -8]),
  drawSidewalk([194, 8], [194, 260]),
  drawSidewalk([206, 8], [206, 260]),
];

const MAIN_ROAD_CROSSINGS: MapFeature[] = [
  ...drawCrossing(ISLAND, [-170, -8], [-170, 8]),
  ...drawCrossing(SOUNDED_SIGNALS, [-6, -8], [-6, 8]),
  ...drawCrossing(SILENT_SIGNALS, [206, -8], [206, 8]),
  ...drawCrossing(ZEBRA, [194, 150], [206, 150]),
  drawNode({ highway: 'crossing', ...SOUNDED_SIGNALS }, [140, 260]),
  drawNode({ highway: 'crossing', ...ZEBRA }, [200, -245]),
];

const PATHS: MapFeature[] = [
  drawRectangle(
    { highway: 'pedestrian', area: 'yes', name: 'Market Square' },
    [140, 90],
    [185, 170]
  ),
  drawWay(
    { highway: 'pedestrian', name: 'Market Square' },
    [194, 115],
    [185, 115]
  ),
  drawWay(
    { highway: 'pedestrian', name: 'College Walk' },
    [-140, 150],
    [90, 150],
    [140, 150]
  ),

  drawWay({ ...FOOTWAY, name: 'Castle Passage' }, [206, 150], [270, 150]),
  drawWay(
    { highway: 'steps', incline: 'up', step_count: '24', handrail: 'yes' },
    [270, 150],
    [280, 150]
  ),
  drawWay({ ...FOOTWAY, name: 'Castle Passage' }, [280, 150], [380, 150]),

  drawWay({ ...FOOTWAY, name: 'Weir Path' }, [0, -260], [0, -280]),
  drawWay(
    { ...FOOTWAY, name: 'Weir Footbridge', bridge: 'yes', layer: '1' },
    [0, -280],
    [0, -310]
  ),
  drawWay({ ...FOOTWAY, name: 'Weir Path' }, [0, -310], [0, -380]),

  drawWay(
    FOOTWAY,
    [-60, 8],
    ...sampleCurve([-60, 20], [-20, 80], [-60, 125]),
    [-60, 150]
  ),
  drawNode({ barrier: 'gate', entrance: 'main' }, [-60, 20]),
  drawNode({ barrier: 'gate' }, [-60, 125]),
];

export const FOOTWAYS: MapFeature[] = [
  ...PARK_ROAD_NORTH_SIDE,
  ...PARK_ROAD_SOUTH_SIDE,
  ...SIDE_STREET_SIDEWALKS,
  ...MAIN_ROAD_CROSSINGS,
  ...PATHS,
];

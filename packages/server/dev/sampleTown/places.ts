// The town's places, in all five Explore categories.
import type { Tags } from '../../src/services/maps/osm/types';
import {
  drawArea,
  drawNode,
  drawWay,
  type MapFeature,
  type XY,
} from '../mapDrawing';

type PlaceRow = [name: string, tag: string, address: string, position: XY];

/** `tag` is "key=value"; `address` is "number street". Empty text is omitted. */
function createPlaceTags(name: string, tag: string, address: string): Tags {
  const [key, value] = tag.split('=');
  const [houseNumber, ...streetWords] = address.split(' ');
  return {
    [key]: value,
    name: name || undefined,
    'addr:housenumber': houseNumber || undefined,
    'addr:street': streetWords.join(' ') || undefined,
  };
}

const FOOD: PlaceRow[] = [
  ['The Millstone Café', 'amenity=cafe', '28 Mill Street', [-15, -20]],
  ['The Ferryman', 'amenity=pub', '17 Quay Lane', [45, -246]],
  ['Lenn Fish Bar', 'amenity=fast_food', '23 Quay Lane', [90, -246]],
  ['Parkside Tea Room', 'amenity=cafe', '18 Park Road', [50, 17]],
  ['Trattoria Lucia', 'amenity=restaurant', '26 Park Road', [150, 18]],
  ['Saffron House', 'amenity=restaurant', '6 Market Street', [216, 70]],
  ['The Corn Exchange', 'amenity=pub', '5 Market Square', [165, 176]],
  ['Two Scoops', 'amenity=ice_cream', '12 College Walk', [20, 160]],
  ['Platform Coffee', 'amenity=cafe', '21 Station Approach', [-154, 285]],
];

const SHOPS: PlaceRow[] = [
  ["Baxter's Bakery", 'shop=bakery', '23 Mill Street', [15, -20]],
  ['Corner Stores', 'shop=convenience', '15 Park Road', [-45, -19]],
  ['Quayside Cycles', 'shop=bicycle', '27 Quay Lane', [120, -246]],
  ['Petal and Stem', 'shop=florist', '22 Park Road', [115, 18]],
  ['Lennford Foods', 'shop=supermarket', '32 Park Road', [250, 22]],
  ['Chapter One', 'shop=books', '3 Market Street', [184, 50]],
  ['Hartley Hardware', 'shop=hardware', '40 High Street', [120, 274]],
  ['The Shoe Box', 'shop=shoes', '46 High Street', [170, 274]],
  ['Green and Sons', 'shop=greengrocer', '1 Market Square', [160, 84]],
];

const TRANSPORT: PlaceRow[] = [
  ['Mill Street', 'highway=bus_stop', '', [-30, 6]],
  ['Mill Street', 'highway=bus_stop', '', [-36, -6]],
  ['Central Library stop', 'highway=bus_stop', '', [196, 80]],
  ['', 'highway=bus_stop', '', [205, -150]],
  ['Bus Station', 'amenity=bus_station', '', [-158, 220]],
  ['Lennford', 'railway=station', '', [-160, 315]],
  ['Station Taxis', 'amenity=taxi', '', [-128, 295]],
  ['Town Quay', 'amenity=ferry_terminal', '', [100, -275]],
];

const HEALTH: PlaceRow[] = [
  ['Riverside Pharmacy', 'amenity=pharmacy', '31 Quay Lane', [160, -246]],
  ['High Street Chemist', 'amenity=pharmacy', '34 High Street', [60, 274]],
  ['Orchard Surgery', 'amenity=doctors', '11 Park Road', [-105, -20]],
  ['Bridge Dental Care', 'amenity=dentist', '16 Bridge Street', [215, -60]],
  ['Lennford Eye Clinic', 'amenity=clinic', '14 Market Street', [216, 200]],
  ['Cottage Hospital', 'amenity=hospital', '60 High Street', [290, 278]],
];

const SERVICES: PlaceRow[] = [
  ['Music Library', 'amenity=library', '8 College Walk', [-30, 160]],
  ['Post Office', 'amenity=post_office', '2 Market Street', [216, 35]],
  ['Lenn Savings Bank', 'amenity=bank', '10 Market Street', [216, 115]],
  ['Town Hall', 'amenity=townhall', '13 Market Street', [182, 215]],
  ['Police Station', 'amenity=police', '20 High Street', [-40, 275]],
  ['', 'amenity=atm', '', [209, 108]],
  ['', 'amenity=toilets', '', [-30, 60]],
  ['', 'amenity=post_box', '', [8, -80]],
];

const LIBRARY_ENTRANCE: XY = [140, 115];
const LIBRARY_SERVICE_DOOR: XY = [104, 115];
const SCHOOL_GATE: XY = [290, -30];

const AREAS: MapFeature[] = [
  drawNode({ place: 'town', name: 'Lennford' }, [60, 60]),

  drawArea(
    {
      ...createPlaceTags(
        'Central Library',
        'amenity=library',
        '2 Market Square'
      ),
      building: 'civic',
    },
    [104, 95],
    [140, 95],
    LIBRARY_ENTRANCE,
    [140, 135],
    [104, 135],
    LIBRARY_SERVICE_DOOR
  ),
  drawNode({ entrance: 'main' }, LIBRARY_ENTRANCE),
  drawNode({ entrance: 'service', access: 'private' }, LIBRARY_SERVICE_DOOR),

  drawArea(
    createPlaceTags("St Anne's School", 'amenity=school', '45 Park Road'),
    [250, -100],
    [330, -100],
    [330, -30],
    SCHOOL_GATE,
    [250, -30]
  ),
  drawNode({ barrier: 'gate' }, SCHOOL_GATE),
  drawWay({ highway: 'footway' }, [290, -8], SCHOOL_GATE),

  drawArea(
    createPlaceTags('Victoria Park', 'leisure=park', ''),
    [-125, 20],
    [30, 20],
    [30, 125],
    [-125, 125]
  ),
];

export const PLACES: MapFeature[] = [
  ...AREAS,
  ...[FOOD, SHOPS, TRANSPORT, HEALTH, SERVICES]
    .flat()
    .map(([name, tag, address, position]) =>
      drawNode(createPlaceTags(name, tag, address), position)
    ),
];

// The town's numbered houses.
import { interpolatePoint } from '@noonward/shared';
import { drawRectangle, type MapFeature, type XY } from '../mapDrawing';

const HALF_WIDTH_M = 5;

/** Draws evenly spaced houses, with every second number from first to last. */
function drawHouseRow(
  street: string,
  firstNumber: number,
  lastNumber: number,
  start: XY,
  end: XY
): MapFeature[] {
  const intervalCount = (lastNumber - firstNumber) / 2;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const [x, y] = interpolatePoint(start, end, index / intervalCount);
    return drawRectangle(
      {
        building: 'house',
        'addr:street': street,
        'addr:housenumber': String(firstNumber + 2 * index),
      },
      [x - HALF_WIDTH_M, y - HALF_WIDTH_M],
      [x + HALF_WIDTH_M, y + HALF_WIDTH_M]
    );
  });
}

export const HOUSES: MapFeature[] = [
  drawHouseRow('Mill Street', 2, 26, [-15, -242], [-15, -38]),
  drawHouseRow('Mill Street', 1, 5, [15, -236], [15, -202]),
  drawHouseRow('Mill Street', 7, 21, [15, -157], [15, -38]),
  drawHouseRow('Foundry Yard', 1, 13, [45, -166], [165, -166]),
  drawHouseRow('Quay Lane', 1, 11, [-130, -245], [-40, -245]),
  drawHouseRow('Chapel Lane', 2, 10, [76, 175], [76, 235]),
  drawHouseRow('Park Road', 21, 33, [40, -20], [160, -20]),
  drawHouseRow('Orchard Crescent', 1, 5, [-245, -28], [-243, -68]),
  drawHouseRow('Orchard Crescent', 7, 13, [-180, -154], [-120, -154]),
  drawHouseRow('Bridge Street', 2, 12, [215, -220], [215, -110]),
  drawHouseRow('Castle Hill', 1, 7, [395, 120], [395, 180]),
  drawHouseRow('Meadow Way', 1, 7, [100, -438], [170, -440]),
  drawHouseRow('Station Approach', 1, 11, [-155, 40], [-155, 140]),
].flat();

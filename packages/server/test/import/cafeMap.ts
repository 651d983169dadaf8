// A minimal map whose one café tells which import is being served.
import { drawNode } from '../../dev/mapDrawing';
import { drawStreet } from '../support/drawnMap';

export function drawCafeMap(name) {
  return [
    drawStreet('Mill Street', [0, 0], [300, 0]),
    drawNode({ amenity: 'cafe', name }, [10, 10]),
  ];
}

export async function listMapSchemas({ pool }) {
  const { rows } = await pool.query(
    "select nspname from pg_namespace where nspname like 'map%'"
  );
  return rows.map(row => row.nspname);
}

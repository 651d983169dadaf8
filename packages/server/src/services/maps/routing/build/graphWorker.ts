// The worker thread that builds the routing graph of the extract at `workerData`.
// It posts the named sidewalks, then each packed tile, then null.
import { parentPort, workerData } from 'node:worker_threads';
import { readExtract } from '../../osm/readExtract';
import { buildEdgeLines, buildGraph } from './graph';
import { packTiles } from './packTiles';
import { listNamedSidewalks } from './sidewalks';

// Reading the file again is faster than cloning the main thread's extract.
const edgeLines = buildEdgeLines(await readExtract(workerData as string));
parentPort?.postMessage(listNamedSidewalks(edgeLines.lines));
for (const tile of packTiles(buildGraph(edgeLines)))
  parentPort?.postMessage(tile);
parentPort?.postMessage(null);

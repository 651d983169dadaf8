// Builds the routing graph on a worker thread, while the caller builds the search tables.
import { on } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { ImportError } from '../../importError';
import type { TileData } from '../tiles/format';
import type { PackedTile } from './packTiles';
import type { NamedSidewalk } from './sidewalks';

const WORKER_PATH = path.join(import.meta.dirname, 'graphWorkerEntry.js');

/** Twice the default, so that fewer short-lived objects are promoted. */
const YOUNG_GENERATION_SIZE_MB = 96;

/** Read the sidewalks first, then the tiles. Both reject with an ImportError. */
export interface GraphBuild {
  readSidewalks: () => Promise<NamedSidewalk[]>;
  readTiles: () => Promise<Map<number, TileData>>;
  stopWorker: () => Promise<unknown>;
}

export function startGraphBuild(filePath: string): GraphBuild {
  const worker = new Worker(WORKER_PATH, {
    workerData: filePath,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  const messages = on(worker, 'message');

  async function readMessage<Message>(): Promise<Message> {
    try {
      const [message] = (await messages.next()).value as [Message];
      return message;
    } catch (cause) {
      throw new ImportError(filePath, (cause as Error).message, cause);
    }
  }

  async function readTiles(): Promise<Map<number, TileData>> {
    const tiles = new Map<number, TileData>();
    for (;;) {
      const tile = await readMessage<PackedTile | null>();
      if (!tile) return tiles;
      tiles.set(...tile);
    }
  }

  return {
    readSidewalks: readMessage<NamedSidewalk[]>,
    readTiles,
    stopWorker: () => worker.terminate(),
  };
}

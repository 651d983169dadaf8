// Replays phone GPS walks recorded by the MobilityNet project (e-mission, 2019).
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { toPoint } from '@noonward/shared';
import { isManeuver } from '../../src/guidance/engine/cuePoints';
import { createRoute } from './drawnRoute';
import { listCuedStepIndices, replayWalk, sortUnique } from './replayWalk';

const { REAL_DATA_DIR } = process.env;
const REPOSITORY_ROOT = path.join(__dirname, '../../../..');

function readRecordedWalk(filePath) {
  const { route, fixes } = JSON.parse(readFileSync(filePath, 'utf8'));
  return {
    route: createRoute(route.map(toPoint)),
    fixes: fixes.map(({ t, speedMps, courseDeg, ...position }) => ({
      ...position,
      timeMs: t * 1000,
      speedMps: speedMps > 0 ? speedMps : null,
      courseDeg: courseDeg > 0 ? courseDeg : null,
    })),
  };
}

/** Orders cues by step, then far before near before the cue at the step. */
function getCueRank({ kind, stepIndex, distanceM }) {
  return stepIndex * 3 + (kind === 'step' ? 2 : Number(distanceM <= 22));
}

if (REAL_DATA_DIR) {
  const directory = path.resolve(REPOSITORY_ROOT, REAL_DATA_DIR, 'walks');
  const fileNames = readdirSync(directory).filter(name =>
    name.endsWith('.json')
  );

  test.each(fileNames)(
    '%s replays with no cue repeated or out of order',
    fileName => {
      const { route, fixes } = readRecordedWalk(path.join(directory, fileName));
      const spoken = replayWalk(route, fixes);
      const ranks = spoken
        .filter(({ kind, text }) => kind === 'step' || text.startsWith('In '))
        .filter(({ stepIndex }) => isManeuver(route.steps[stepIndex]))
        .map(getCueRank);
      expect(listCuedStepIndices(spoken)).not.toEqual([]);
      expect(ranks).toEqual(sortUnique(ranks));
    }
  );
} else {
  test.skip('the recorded walks replay (REAL_DATA_DIR is not set)', () => {});
}

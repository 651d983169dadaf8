// The summary and warnings of Route Preview.
import { expect, test } from 'vitest';
import { summarizeRoute } from '../../src';
import { buildCrossingStep, buildStairsStep, buildStep } from './builders';

const SIGNALS = buildCrossingStep({ control: 'signals', isMainRoad: true });
const SIDE_ROAD = buildCrossingStep({ control: 'unmarked' });

test.each([
  ['No crossings mapped. No stairs mapped.', []],
  ['1 crossing, with signals. No stairs mapped.', [SIGNALS]],
  ['2 crossings, both with signals. No stairs mapped.', [SIGNALS, SIGNALS]],
  ['2 crossings, 1 with signals. No stairs mapped.', [SIGNALS, SIDE_ROAD]],
  [
    '1 crossing. 1 flight of stairs, 1 escalator.',
    [SIDE_ROAD, buildStairsStep(), buildStairsStep({ isEscalator: true })],
  ],
])('"%s" comes with no warning', (summary, steps) => {
  expect(summarizeRoute({ steps })).toEqual({ summary, warnings: [] });
});

test.each([
  [{ control: 'unmarked' }, 'without signals'],
  [{ control: 'marked', isUnsignalled: true }, 'without signals'],
  [{ control: 'marked' }, 'without signals on the map'],
  [{ control: 'unknown' }, 'without signals on the map'],
])('a main-road crossing with %o is pointed out as %s', (facts, qualifier) => {
  const steps = [buildCrossingStep({ isMainRoad: true, ...facts })];
  expect(summarizeRoute({ steps }).warnings).toEqual([
    `1 main-road crossing ${qualifier}: Park Road.`,
  ]);
});

test.each([
  [{ isMain: true, sidewalk: 'no' }, ['Main road with no sidewalk: A48.']],
  [
    { isMain: true, sidewalk: 'unknown' },
    ['Main road where the sidewalk is unknown: A48.'],
  ],
  [{ isMain: true, sidewalk: 'yes' }, []],
  [{ isMain: false, sidewalk: 'no' }, []],
])('two steps along a road with %o give %o', (road, expected) => {
  const step = buildStep({ street: 'A48', road });
  expect(summarizeRoute({ steps: [step, step] }).warnings).toEqual(expected);
});

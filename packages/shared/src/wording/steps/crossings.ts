// Words a crossing. An unknown fact is omitted or called unknown, never denied.
import type { Crossing, WordingOptions } from '../../model';
import { describeDistance } from '../quantities';
import { joinClauses, joinWords, type Fragment } from './sentences';

const NAMELESS_CROSSING_NOUNS = {
  road: 'a side road',
  serviceRoad: 'a service road',
  railway: 'the railway',
  tramway: 'the tram tracks',
};
const SIGNAL_PHRASES = {
  yes: 'signals with sound',
  no: 'signals without sound',
  unknown: 'signals',
};
const TACTILE_PAVING_PHRASES = {
  yes: 'tactile paving',
  no: 'no tactile paving',
  unknown: null,
};

/** Returns what is crossed: "Park Road", "a side road", "the railway". */
export function getCrossingName({ over, name, isMainRoad }: Crossing): string {
  return name ?? (isMainRoad ? 'a main road' : NAMELESS_CROSSING_NOUNS[over]);
}

function describeControl(crossing: Crossing, isFull: boolean): string | null {
  switch (crossing.control) {
    case 'signals':
      return isFull ? SIGNAL_PHRASES[crossing.sound] : 'signals';
    case 'marked':
      return joinWords(
        'marked crossing',
        isFull && crossing.isUnsignalled && 'without signals'
      );
    case 'unmarked':
      return 'unmarked crossing';
    case 'unknown':
      return null;
  }
}

function describeStages({ stageCount, stagger }: Crossing): string | null {
  if (stageCount === 1) return null;
  if (stageCount > 2) return `${stageCount} stages, with islands`;
  return joinClauses(
    'two stages, with an island',
    stagger && `staggered to the ${stagger}`
  );
}

/** Brief verbosity keeps only the facts that say where the danger ends. */
export function listCrossingDetails(
  crossing: Crossing,
  { verbosity, units }: WordingOptions
): Fragment[] {
  const { control, isMainRoad, name, setback } = crossing;
  const layout = [
    setback &&
      `the crossing is about ${describeDistance(setback.distanceM, units)} to your ${setback.side}`,
    describeStages(crossing),
    crossing.hasTramTracks && 'tram tracks',
  ];
  if (verbosity === 'brief') return layout;
  return [
    isMainRoad && control !== 'signals' && name && 'main road',
    isMainRoad && control === 'unknown' && 'crossing type unknown',
    ...layout,
    TACTILE_PAVING_PHRASES[crossing.tactilePaving],
  ];
}

/** Returns "signals with sound, tactile paving", or '' when nothing is mapped. */
export function describeCrossingFacts(
  crossing: Crossing,
  options: WordingOptions
): string {
  return joinClauses(
    describeControl(crossing, options.verbosity === 'full'),
    ...listCrossingDetails(crossing, options)
  );
}

/** Returns "Park Road, signals with sound": a description, not a command. */
export function describeCrossing(
  crossing: Crossing,
  options: WordingOptions
): string {
  return joinClauses(
    getCrossingName(crossing),
    describeCrossingFacts(crossing, options)
  );
}

/** Returns "at signals with sound", or null when the control is unknown. */
export function describeCrossingPoint(
  crossing: Crossing,
  options: WordingOptions
): string | null {
  const control = describeControl(crossing, options.verbosity === 'full');
  if (crossing.control === 'marked') return `at a ${control}`;
  if (crossing.control === 'unmarked') return `at an ${control}`;
  return control && `at ${control}`;
}

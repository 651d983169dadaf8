// The settings that are picked from a list: their titles, explanations and options.
import {
  abbreviateDistance,
  describeDistance,
  type Settings,
  type Units,
} from '@noonward/shared';
import type { Choice } from '../../components/ChoiceRows';
import type { ChoiceSettingName } from '../../navigation/screenParams';
import type { Appearance } from '../../stores/settings';

export type ChoiceValues = Settings & { appearance: Appearance };

interface ChoiceSetting<Value> {
  title: string;
  explanation: string;
  listChoices: (values: ChoiceValues) => Choice<Value>[];
}

const WALK_SPEEDS_MPS = [0.4, 0.6, 0.8, 1, 1.2, 1.4, 1.6, 1.8];
const EXPLORE_RADII_M = [100, 200, 300, 500, 750, 1000];
const MPH_PER_MPS = 2.23694;

/** The account can hold a value that is not one of the presets. */
function includeValue(presets: number[], value: number): number[] {
  return [...new Set([...presets, value])].sort(
    (first, second) => first - second
  );
}

function createSpeedChoice(speedMps: number, units: Units): Choice<number> {
  if (units === 'metric')
    return {
      value: speedMps,
      label: `${speedMps} m/s`,
      spokenLabel: `${speedMps} metres per second`,
    };
  const speedMph = (speedMps * MPH_PER_MPS).toFixed(1);
  return {
    value: speedMps,
    label: `${speedMph} mph`,
    spokenLabel: `${speedMph} miles per hour`,
  };
}

export const CHOICE_SETTINGS: {
  [Name in ChoiceSettingName]: ChoiceSetting<ChoiceValues[Name]>;
} = {
  verbosity: {
    title: 'Verbosity',
    explanation: 'Every turn and crossing is spoken either way.',
    listChoices: () => [
      {
        value: 'full',
        label: 'Full',
        detail: 'With details such as tactile paving and handrails',
      },
      {
        value: 'brief',
        label: 'Brief',
        detail: 'Fewer words and longer silences',
      },
    ],
  },
  directionStyle: {
    title: 'Direction style',
    explanation:
      'When Noonward cannot tell which way you face, it gives a compass point.',
    listChoices: () => [
      {
        value: 'clock',
        label: 'Clock',
        detail: '12 is ahead and 3 is to your right',
      },
      {
        value: 'cardinal',
        label: 'Cardinal',
        detail: 'North, south-east and so on',
      },
    ],
  },
  units: {
    title: 'Units',
    explanation: 'Applies to every distance that is shown or spoken.',
    listChoices: () => [
      { value: 'metric', label: 'Metric', detail: 'Metres and kilometres' },
      { value: 'imperial', label: 'Imperial', detail: 'Feet and miles' },
    ],
  },
  walkSpeedMps: {
    title: 'Walking speed',
    explanation: 'Used to estimate how long a walk takes.',
    listChoices: ({ walkSpeedMps, units }) =>
      includeValue(WALK_SPEEDS_MPS, walkSpeedMps).map(speedMps =>
        createSpeedChoice(speedMps, units)
      ),
  },
  defaultView: {
    title: 'Default view',
    explanation: 'The view that a walk starts in. You can switch on the way.',
    listChoices: () => [
      {
        value: 'arrow',
        label: 'Arrow',
        detail: 'The next turn, as large as it fits',
      },
      {
        value: 'map',
        label: 'Simplified Map',
        detail: 'The route, your position and the destination',
      },
    ],
  },
  exploreRadiusM: {
    title: 'Explore radius',
    explanation: 'How far Around Me and Ahead of Me look.',
    listChoices: ({ exploreRadiusM, units }) =>
      includeValue(EXPLORE_RADII_M, exploreRadiusM).map(radiusM => ({
        value: radiusM,
        label: abbreviateDistance(radiusM, units),
        spokenLabel: describeDistance(radiusM, units),
      })),
  },
  appearance: {
    title: 'Appearance',
    explanation: 'Guidance is always yellow on black.',
    listChoices: () => [
      { value: 'system', label: 'System', detail: 'Follows the phone' },
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ],
  },
};

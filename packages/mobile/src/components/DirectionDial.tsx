// A small clock face with a pointer. It repeats the text beside it as a picture.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';

interface DirectionDialProps {
  /** Clockwise from the top. */
  angleDeg: number;
  size?: number;
}

const TICK_RADIUS = 18.5;
const TICK_WIDTH = 1.4;
const TICK_SPACING = (2 * Math.PI * TICK_RADIUS) / 12;

export function DirectionDial({
  angleDeg,
  size = 44,
}: DirectionDialProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-22 -22 44 44">
        <Circle
          r={21}
          fill={palette.fill}
          stroke={palette.outline}
          strokeWidth={1.2}
        />
        <Circle
          r={TICK_RADIUS}
          fill="none"
          stroke={palette.outline}
          strokeWidth={4}
          strokeDasharray={[TICK_WIDTH, TICK_SPACING - TICK_WIDTH]}
          strokeDashoffset={TICK_WIDTH / 2}
        />
        <Path
          d="M0 -13 L7 8 L0 4 L-7 8 Z"
          fill={palette.action}
          transform={`rotate(${angleDeg})`}
        />
      </Svg>
    </View>
  );
}

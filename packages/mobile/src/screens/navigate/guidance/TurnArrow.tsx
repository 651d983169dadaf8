// A thick arrow that comes from the bottom and bends by the angle of the turn.
import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Polygon } from 'react-native-svg';
import { usePalette } from '../../../hooks/usePalette';

interface TurnArrowProps {
  /** From -180 to 180; positive bends right. */
  bendDeg: number;
}

const VIEW_SIZE = 200;
const SHAFT_WIDTH = 34;
const STEM_LENGTH = 76;
const BEND_RADIUS = 42;
const EXIT_LENGTH = 26;
const HEAD_LENGTH = 64;
const HEAD_HALF_WIDTH = 52;

function getMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Lays out a right turn whose bend starts at the origin. */
function layOutArrow(angleRad: number): {
  shaft: string;
  head: string;
  centering: string;
} {
  const [sin, cos] = [Math.sin(angleRad), Math.cos(angleRad)];
  const getExitPoint = (along: number, across = 0): [number, number] => [
    BEND_RADIUS * (1 - cos) + along * sin + across * cos,
    -BEND_RADIUS * sin - along * cos + across * sin,
  ];
  const head = [
    getExitPoint(EXIT_LENGTH, -HEAD_HALF_WIDTH),
    getExitPoint(EXIT_LENGTH + HEAD_LENGTH),
    getExitPoint(EXIT_LENGTH, HEAD_HALF_WIDTH),
  ];
  const extremes = [
    ...head,
    [-SHAFT_WIDTH / 2, STEM_LENGTH],
    [0, -BEND_RADIUS - SHAFT_WIDTH / 2],
  ];
  return {
    // The shaft runs one unit into the head, so that no seam shows.
    shaft: `M0 ${STEM_LENGTH} V0 A${BEND_RADIUS} ${BEND_RADIUS} 0 0 1 ${getExitPoint(0).join(' ')} L${getExitPoint(EXIT_LENGTH + 1).join(' ')}`,
    head: head.flat().join(' '),
    centering: `translate(${-getMidpoint(extremes.map(([x]) => x))} ${-getMidpoint(extremes.map(([, y]) => y))})`,
  };
}

export const TurnArrow = memo(function TurnArrow({
  bendDeg,
}: TurnArrowProps): ReactElement {
  const palette = usePalette();
  const { shaft, head, centering } = layOutArrow(
    (Math.abs(bendDeg) * Math.PI) / 180
  );
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
    >
      <G transform={`scale(${bendDeg < 0 ? -1 : 1} 1) ${centering}`}>
        <Path
          d={shaft}
          fill="none"
          stroke={palette.route}
          strokeWidth={SHAFT_WIDTH}
        />
        <Polygon points={head} fill={palette.route} />
      </G>
    </Svg>
  );
});

// Noonward's mark: a clock face whose arrow points at the sun at twelve o'clock.
// It is drawn on Android's adaptive icon canvas, of which the middle 72 units show.
import { Resvg } from '@resvg/resvg-js';
import { PALETTES } from '../../src/theme/tokens';

export const CANVAS_SIZE = 108;
export const BACKGROUND_COLOR = PALETTES.light.action;
const VISIBLE_SIZE = 72;
const CENTER = CANVAS_SIZE / 2;
const DIAL_RADIUS = 25;
const HOUR_DOT_RADIUS = 2;
const SUN_RADIUS = 6;

export interface Shape {
  pathData: string;
  color: string;
}

/** File contents by path. */
export type AssetFiles = Record<string, string | Buffer>;

function drawHourDot(hour: number, radius: number): string {
  const angleRad = (hour * Math.PI) / 6;
  const left = CENTER + DIAL_RADIUS * Math.sin(angleRad) - radius;
  const centerY = CENTER - DIAL_RADIUS * Math.cos(angleRad);
  const arc = `a${radius},${radius} 0 1,0`;
  return `M${left.toFixed(2)},${centerY.toFixed(2)} ${arc} ${2 * radius},0 ${arc} ${-2 * radius},0 z`;
}

export function drawMark(): Shape[] {
  const { onAction, route } = PALETTES.light;
  const hourDots = Array.from({ length: 11 }, (_, index) => ({
    pathData: drawHourDot(index + 1, HOUR_DOT_RADIUS),
    color: onAction,
  }));
  return [
    ...hourDots,
    { pathData: drawHourDot(12, SUN_RADIUS), color: route },
    { pathData: 'M54,38.5 L65.5,67.5 L54,61.5 L42.5,67.5 z', color: onAction },
  ];
}

export function renderIconPng(
  sizePx: number,
  outline: 'square' | 'circle'
): Buffer {
  const origin = (CANVAS_SIZE - VISIBLE_SIZE) / 2;
  const backgroundRadius =
    outline === 'circle' ? VISIBLE_SIZE / 2 : VISIBLE_SIZE;
  const paths = drawMark().map(
    ({ pathData, color }) => `<path d="${pathData}" fill="${color}"/>`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${VISIBLE_SIZE} ${VISIBLE_SIZE}">
    <circle cx="${CENTER}" cy="${CENTER}" r="${backgroundRadius}" fill="${BACKGROUND_COLOR}"/>
    ${paths.join('')}
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } })
    .render()
    .asPng();
}

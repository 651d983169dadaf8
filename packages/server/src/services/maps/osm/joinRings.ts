// Joins the member ways of a multipolygon end to end.
import { isClosedRing } from './geometry';

/** Moves lines from `unusedLines` to the end of `ring` until it closes or none fits. */
function extendRing(ring: number[], unusedLines: number[][]): void {
  while (!isClosedRing(ring)) {
    const endNode = ring.at(-1);
    const lineIndex = unusedLines.findIndex(
      line => line[0] === endNode || line.at(-1) === endNode
    );
    if (lineIndex < 0) return;
    const [line] = unusedLines.splice(lineIndex, 1);
    const orientedLine = line[0] === endNode ? line : line.toReversed();
    for (const nodeIndex of orientedLine.slice(1)) ring.push(nodeIndex);
  }
}

/** A ring with a missing member stays open: a gap is never bridged. */
export function joinRings(lines: number[][]): number[][] {
  const unusedLines = lines.toReversed();
  const rings: number[][] = [];
  for (let line = unusedLines.pop(); line; line = unusedLines.pop()) {
    const ring = [...line];
    extendRing(ring, unusedLines);
    extendRing(ring.reverse(), unusedLines);
    rings.push(ring.reverse());
  }
  return rings;
}

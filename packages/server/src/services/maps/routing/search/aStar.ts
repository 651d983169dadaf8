// A* over the corner graph. A state is the link just taken, so that turns can
// be priced. It pauses when it needs a tile, and never waits itself.
import { createRuler, MAX_ROUTE_LENGTH_M } from '@noonward/shared';
import FlatQueue from 'flatqueue';
import { groupByKey } from '../../multimap';
import { AVOIDED_STAIRS_COST_M, getTurnCostM, TURN_COST_M } from '../costs';
import { getBounds } from '../../geometry';
import {
  LINK_FLAGS,
  toStoredUnits,
  UNITS_PER_DEGREE,
  type Tile,
} from '../tiles/format';
import { readLinkMove, type Move, type Path } from './moves';
import type { Terminal, Terminals } from './terminals';

/** One way of having reached a corner. */
interface Label {
  tileKey: number;
  corner: number;
  costM: number;
  lengthM: number;
  bearingDeg: number | null;
  parent: Label | null;
  /** The link taken from the parent's corner; with no parent, an index into the sources. */
  via: number;
}

interface TileState {
  tile: Tile;
  /** The lowest cost so far at the end of each link, and at each corner. */
  linkCostsM: Float32Array;
  cornerCostsM: Float32Array;
  sinksByCorner: Map<number, Terminal[]> | null;
}

export type SearchStatus =
  { type: 'done' | 'paused' } | { type: 'needsTile'; tileKey: number };

/** Returns a lower bound on the distance from a stored position to the nearest goal. */
function createDistanceEstimate({
  sinks,
}: Terminals): (lon: number, lat: number) => number {
  const bounds = getBounds(sinks.map(({ snap }) => snap.point));
  const [west, south, east, north] = bounds.map(toStoredUnits);
  const ruler = createRuler(bounds[1]);
  const lonUnitM = ruler.distance([0, 0], [1, 0]) / UNITS_PER_DEGREE;
  const latUnitM = ruler.distance([0, 0], [0, 1]) / UNITS_PER_DEGREE;
  return (lon, lat) => {
    const eastM = Math.max(west - lon, 0, lon - east) * lonUnitM;
    const northM = Math.max(south - lat, 0, lat - north) * latUnitM;
    return Math.sqrt(eastM * eastM + northM * northM);
  };
}

export class AStarSearch {
  /** True once a label has been dropped for exceeding the longest allowed route. */
  hasReachedLengthLimit = false;

  private readonly queue = new FlatQueue<Label>();
  private readonly statesByTileKey = new Map<number, TileState>();
  private readonly terminals: Terminals;
  private readonly stairsCostM: number;
  private readonly estimateDistanceM: (lon: number, lat: number) => number;
  private bestCostM: number;
  private best: { label: Label; sink: Terminal } | null = null;

  constructor(terminals: Terminals, avoidsStairs: boolean) {
    this.terminals = terminals;
    this.stairsCostM = avoidsStairs ? AVOIDED_STAIRS_COST_M : 0;
    this.estimateDistanceM = createDistanceEstimate(terminals);
    this.bestCostM = terminals.direct?.costM ?? Infinity;
    terminals.sources.forEach(({ tileKey, corner, costM, bearingDeg }, via) => {
      this.queue.push(
        { tileKey, corner, costM, lengthM: 0, bearingDeg, parent: null, via },
        costM
      );
    });
  }

  addTile(tile: Tile): void {
    const sinks = this.terminals.sinks.filter(
      ({ tileKey }) => tileKey === tile.key
    );
    this.statesByTileKey.set(tile.key, {
      tile,
      linkCostsM: new Float32Array(tile.links.flags.length).fill(Infinity),
      cornerCostsM: new Float32Array(tile.firstLinks.length).fill(Infinity),
      sinksByCorner:
        sinks.length > 0 ? groupByKey(sinks, ({ corner }) => corner) : null,
    });
  }

  /** Expands at most `labelCount` labels. */
  advance(labelCount: number): SearchStatus {
    const { queue } = this;
    for (let count = 0; count < labelCount; count++) {
      const label = queue.peek();
      if (!label || (queue.peekValue() ?? 0) >= this.bestCostM)
        return { type: 'done' };
      const state = this.statesByTileKey.get(label.tileKey);
      if (!state) return { type: 'needsTile', tileKey: label.tileKey };
      queue.pop();
      if (!claimCorner(state, label.corner, label.costM)) continue;
      state.sinksByCorner
        ?.get(label.corner)
        ?.forEach(sink => this.finishAt(label, sink));
      this.expand(label, state);
    }
    return { type: 'paused' };
  }

  /** Returns the cheapest path once `advance` reports 'done', or null if there is none. */
  getPath(): Path | null {
    if (!this.best) return this.terminals.direct ?? null;
    const { sink } = this.best;
    const reversedMoves: Move[] = [];
    let { label } = this.best;
    for (; label.parent; label = label.parent) {
      const state = this.statesByTileKey.get(label.parent.tileKey);
      if (state)
        reversedMoves.push(
          readLinkMove(state.tile, label.parent.corner, label.via)
        );
    }
    const source = this.terminals.sources[label.via];
    return {
      start: source.snap,
      moves: [...source.moves, ...reversedMoves.reverse(), ...sink.moves],
      goal: sink.snap,
    };
  }

  private finishAt(label: Label, sink: Terminal): void {
    const costM =
      label.costM +
      getTurnCostM(label.bearingDeg, sink.bearingDeg) +
      sink.costM;
    if (costM >= this.bestCostM) return;
    this.bestCostM = costM;
    this.best = { label, sink };
  }

  private expand(label: Label, state: TileState): void {
    const { firstLinks, links } = state.tile;
    for (
      let link = firstLinks[label.corner];
      link < firstLinks[label.corner + 1];
      link++
    ) {
      const costM = Math.fround(
        label.costM +
          getTurnCostM(label.bearingDeg, links.startBearingsDeg[link]) +
          links.costsM[link] +
          (links.flags[link] & LINK_FLAGS.stairs ? this.stairsCostM : 0)
      );
      if (costM >= state.linkCostsM[link]) continue;
      state.linkCostsM[link] = costM;

      const tileKey = links.toTileKeys[link];
      const corner = links.toCorners[link];
      if (tileKey === label.tileKey && !claimCorner(state, corner, costM))
        continue;

      const lengthM = label.lengthM + links.lengthsM[link];
      const remainingM = this.estimateDistanceM(
        links.toLons[link],
        links.toLats[link]
      );
      if (lengthM + remainingM > MAX_ROUTE_LENGTH_M) {
        this.hasReachedLengthLimit = true;
        continue;
      }
      const bearingDeg = links.endBearingsDeg[link];
      this.queue.push(
        {
          tileKey,
          corner,
          costM,
          lengthM,
          bearingDeg,
          parent: label,
          via: link,
        },
        costM + remainingM
      );
    }
  }
}

/** Returns false when a cheaper label could turn at this corner and still cost less. */
function claimCorner(
  { cornerCostsM }: TileState,
  corner: number,
  costM: number
): boolean {
  if (costM < cornerCostsM[corner]) cornerCostsM[corner] = costM;
  return costM < cornerCostsM[corner] + TURN_COST_M;
}

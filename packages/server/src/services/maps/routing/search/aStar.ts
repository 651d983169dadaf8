// A* over the corner graph. A state is the link just taken, so that turns can
// be priced. It pauses when it needs a tile, and never waits itself.
import FlatQueue from 'flatqueue';
import { groupByKey } from '../../multimap';
import {
  getTurnCostM,
  RIGHT_SIDE_COST_M,
  TURN_COST_M,
  type Surcharges,
} from '../costs';
import {
  LINK_FLAGS,
  UNITS_PER_DEGREE,
  type CostProfile,
  type Tile,
} from '../tiles/format';
import {
  estimateCostM,
  estimateDistanceM,
  type GoalBounds,
} from './goalBounds';
import { isFork, readLinkMove, type Move, type Path } from './moves';
import { getPriorityM } from './priority';
import type { Terminal, Terminals } from './terminals';

/** One way of having reached a corner. */
interface Label {
  tileKey: number;
  corner: number;
  costM: number;
  lengthM: number;
  bearingDeg: number | null;
  parent: Label | null;
  /**
   * The link taken from the parent's corner; with no parent, an index into the
   * sources.
   */
  via: number;
}

interface TileState {
  tile: Tile;
  anchorCostsM: Float32Array;
  /** The lowest cost so far at the end of each link, and at each corner. */
  linkCostsM: Float32Array;
  cornerCostsM: Float32Array;
  sinksByCorner: Map<number, Terminal[]> | null;
}

export interface SearchOptions {
  profile: CostProfile;
  surcharges: Surcharges;
  maxLengthM: number;
  maxCostM: number;
}

export type SearchStatus =
  { type: 'done' | 'paused' } | { type: 'needsTile'; tileKey: number };

const SURCHARGED_FLAGS =
  LINK_FLAGS.wrongWay |
  LINK_FLAGS.stairs |
  LINK_FLAGS.unsignalledMainRoad |
  LINK_FLAGS.keepsRight;

function getSurchargeM(flags: number, surcharges: Surcharges): number {
  if (flags & LINK_FLAGS.wrongWay) return Infinity;
  if (flags & LINK_FLAGS.stairs) return surcharges.stairsM;
  if (flags & LINK_FLAGS.unsignalledMainRoad) {
    return surcharges.unsignalledMainRoadM;
  }
  return flags & LINK_FLAGS.keepsRight ? RIGHT_SIDE_COST_M : 0;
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

export class AStarSearch {
  /** True once a label has been dropped for exceeding `maxLengthM`. */
  hasReachedLengthLimit = false;

  private readonly queue = new FlatQueue<Label>();
  private readonly statesByTileKey = new Map<number, TileState>();
  /** Indexed by a link's flags, because a lookup is faster than branching on them. */
  private readonly surchargesM: number[] = [];
  /** From the farthest source to the goal, in a straight line. */
  private readonly startDistanceM: number;
  private labelCount = 0;
  private bestCostM: number;
  private best: { label: Label; sink: Terminal } | null = null;

  constructor(
    private readonly terminals: Terminals,
    private readonly bounds: GoalBounds,
    private readonly options: SearchOptions
  ) {
    for (let flags = 0; flags <= SURCHARGED_FLAGS; flags++) {
      this.surchargesM.push(getSurchargeM(flags, options.surcharges));
    }
    this.startDistanceM = Math.max(
      ...terminals.sources.map(({ snap }) =>
        estimateDistanceM(bounds, ...snap.point)
      )
    );
    this.bestCostM = Math.min(
      terminals.direct?.costM ?? Infinity,
      options.maxCostM
    );
    terminals.sources.forEach(
      ({ tileKey, corner, costM, lengthM, bearingDeg }, via) => {
        this.queue.push(
          { tileKey, corner, costM, lengthM, bearingDeg, parent: null, via },
          getPriorityM(costM, 0, 0)
        );
      }
    );
  }

  addTile(tile: Tile): void {
    const sinks = this.terminals.sinks.filter(
      ({ tileKey }) => tileKey === tile.key
    );
    this.statesByTileKey.set(tile.key, {
      tile,
      anchorCostsM: tile.corners.anchorCostsM[this.options.profile],
      linkCostsM: new Float32Array(tile.links.flags.length).fill(Infinity),
      cornerCostsM: new Float32Array(tile.corners.lons.length).fill(Infinity),
      sinksByCorner:
        sinks.length > 0 ? groupByKey(sinks, ({ corner }) => corner) : null,
    });
  }

  /** Pauses once the whole search has taken `labelLimit` labels from its queue. */
  advance(labelLimit: number): SearchStatus {
    const { queue } = this;
    let state: TileState | undefined;
    for (; this.labelCount < labelLimit; this.labelCount++) {
      const label = queue.peek();
      const priorityM = queue.peekValue() ?? Infinity;
      if (!label || priorityM >= this.bestCostM) return { type: 'done' };
      if (state?.tile.key !== label.tileKey) {
        state = this.statesByTileKey.get(label.tileKey);
      }
      if (!state) return { type: 'needsTile', tileKey: label.tileKey };
      queue.pop();
      if (!claimCorner(state, label.corner, label.costM)) continue;
      const sinks = state.sinksByCorner?.get(label.corner);
      if (sinks) this.finishAt(label, sinks);
      if (this.exceedsLengthLimit(label, state.tile)) {
        this.hasReachedLengthLimit = true;
      } else this.expand(label, state, priorityM);
    }
    return { type: 'paused' };
  }

  /**
   * Returns the cheapest path once `advance` reports 'done', or null if there
   * is none.
   */
  getPath(): Path | null {
    if (!this.best) return this.terminals.direct ?? null;
    const { sink } = this.best;
    this.markSinkFork(sink);
    const reversedMoves: Move[] = [];
    let { label } = this.best;
    for (; label.parent; label = label.parent) {
      const state = this.statesByTileKey.get(label.parent.tileKey);
      if (state) {
        reversedMoves.push(
          readLinkMove(state.tile, label.parent.corner, label.via)
        );
      }
    }
    const source = this.terminals.sources[label.via];
    return {
      start: source.snap,
      moves: [...source.moves, ...reversedMoves.reverse(), ...sink.moves],
      goal: sink.snap,
      costM: this.bestCostM,
      lengthM: this.best.label.lengthM + sink.lengthM,
    };
  }

  private markSinkFork({
    tileKey,
    corner,
    snap,
    moves,
    bearingDeg,
  }: Terminal): void {
    const tile = this.statesByTileKey.get(tileKey)?.tile;
    const move = moves.at(0);
    if (tile && move?.type === 'walk' && bearingDeg !== null) {
      move.startsAtFork = isFork(tile, corner, snap.edge.id, bearingDeg);
    }
  }

  private finishAt(label: Label, sinks: Terminal[]): void {
    for (const sink of sinks) {
      const costM =
        label.costM +
        getTurnCostM(label.bearingDeg, sink.bearingDeg) +
        sink.costM;
      if (costM >= this.bestCostM) continue;
      this.bestCostM = costM;
      this.best = { label, sink };
    }
  }

  private exceedsLengthLimit({ lengthM, corner }: Label, tile: Tile): boolean {
    const { maxLengthM } = this.options;
    // Even going back to the start would fit, so the corner's position is not read.
    if (2 * lengthM + this.startDistanceM <= maxLengthM) return false;
    const lon = tile.corners.lons[corner] / UNITS_PER_DEGREE;
    const lat = tile.corners.lats[corner] / UNITS_PER_DEGREE;
    return lengthM + estimateDistanceM(this.bounds, lon, lat) > maxLengthM;
  }

  private expand(label: Label, state: TileState, priorityM: number): void {
    const { linkCostsM, anchorCostsM } = state;
    const { corners, links } = state.tile;
    const { startBearingsDeg, costsM, flags, toTileKeys, toCorners } = links;
    const endLink = corners.firstLinks[label.corner + 1];
    for (let link = corners.firstLinks[label.corner]; link < endLink; link++) {
      const costM = Math.fround(
        label.costM +
          getTurnCostM(label.bearingDeg, startBearingsDeg[link]) +
          costsM[link] +
          this.surchargesM[flags[link] & SURCHARGED_FLAGS]
      );
      const tileKey = toTileKeys[link];
      const corner = toCorners[link];
      const staysInTile = tileKey === label.tileKey;
      if (staysInTile && !claimCorner(state, corner, costM)) continue;
      if (costM >= linkCostsM[link]) continue;
      linkCostsM[link] = costM;

      // Another tile's corner cannot be estimated yet.
      const estimateM = staysInTile
        ? estimateCostM(this.bounds, anchorCostsM, corner)
        : 0;
      if (costM + estimateM >= this.bestCostM) continue;
      this.queue.push(
        {
          tileKey,
          corner,
          costM,
          lengthM: label.lengthM + links.lengthsM[link],
          bearingDeg: links.endBearingsDeg[link],
          parent: label,
          via: link,
        },
        getPriorityM(costM, estimateM, priorityM)
      );
    }
  }
}

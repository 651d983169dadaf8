export { listSidewalks } from './build/sidewalks';
export {
  writeRoutingTables,
  type NamedSidewalk,
} from './build/writeRoutingTables';
export type { TargetPlace } from './planRoute';
export { createRouter } from './router';

// What the other map services use from the router.
export {
  writeRoutingTables,
  type NamedSidewalk,
} from './build/writeRoutingTables';
export type { TargetPlace } from './planRoute';
export { createRouter } from './router';

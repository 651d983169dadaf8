// What the other map services use from the router.
export { startGraphBuild } from './build/graphBuild';
export type { NamedSidewalk } from './build/sidewalks';
export { writeRoutingTables } from './build/writeRoutingTables';
export type { TargetPlace } from './planRoute';
export { createRouter } from './router';
export { isTaggedSidewalk } from './tags/ways';

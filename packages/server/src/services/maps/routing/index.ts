export { listSidewalks } from './build/sidewalks';
export { writeRoutingTables } from './build/writeRoutingTables';
export type { TargetPlace } from './planRoute';
export { createRouter } from './router';

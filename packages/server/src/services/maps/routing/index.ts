export { listSidewalks } from './build/sidewalks';
export { writeRoutingTables } from './build/writeRoutingTables';
export { createRouter, type Router, type TargetPlace } from './router';

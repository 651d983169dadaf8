export { describeCrossing, getCrossingName } from './crossings';
export * from './instructions';
export {
  describeMissingSidewalk,
  describeStairs,
  describeStairsFacts,
  describeTurn,
  describeWay,
  getEndpointName,
  getStairsName,
  getWayName,
} from './phrases';
export * from './sentences';
export * from './summary';

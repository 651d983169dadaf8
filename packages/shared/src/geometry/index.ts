export * from './bearings';
export * from './distances';
export * from './polyline';

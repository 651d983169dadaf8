export * from './dates';
export * from './directions';
export * from './quantities';
export * from './steps';

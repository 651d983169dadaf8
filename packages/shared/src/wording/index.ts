export * from './directions';
export * from './quantities';

export * from './entitlement';
export * from './history';
export * from './labels';
export * from './refusals';
export * from './validation';

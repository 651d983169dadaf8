// The data model and every rule that both the app and the server apply.
export * from './firmware';
export * from './geometry';
export * from './model';
export * from './rules';
export * from './wording';

// Row types of the migrated tables. Each map import creates its own tables.
export type Tables = Record<string, never>;

export const GRID_COLUMNS = [
  'goal',
  'shot',
  'shotOnTarget',
  'save',
  'tackle',
  'foul',
  'yellowCard',
  'redCard',
  'substitution',
] as const;

export type GridColumn = (typeof GRID_COLUMNS)[number];

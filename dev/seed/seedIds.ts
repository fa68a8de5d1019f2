export const WORKSPACE_ID = 'riverside-fc';

/** Plays 11v11. Its players have the ids `u16-{shirt number}`. */
export const U16_TEAM_ID = 'riverside-u16';
/** Plays 7v7. Its players have the ids `u10-{shirt number}`. */
export const U10_TEAM_ID = 'riverside-u10';

export const TACTIC_IDS = {
  highPress: 'high-press',
  rondo: 'rondo-4v2',
  corner: 'near-post-corner',
  formation11v11: 'formation-4-3-3',
  formation7v7: 'formation-2-3-1',
} as const;

export const MATCH_IDS = {
  u16Last: 'u16-last-match',
  u16Next: 'u16-next-match',
  u10Last: 'u10-last-match',
  u10Next: 'u10-next-match',
} as const;

export const SESSION_ID = 'winning-it-high';

export const SHARE_KINDS = [
  'tactic',
  'session',
  'schedule',
  'lineup',
  'matchReport',
  'seasonStatistics',
  'playerReport',
  'playerAnalysis',
] as const;
export type ShareKind = (typeof SHARE_KINDS)[number];

/** Identifies what the share screen exports. A null filter means all values. */
export type ShareSubject =
  | { readonly kind: 'tactic'; readonly tacticId: string }
  | { readonly kind: 'session'; readonly sessionId: string }
  | { readonly kind: 'schedule'; readonly teamId: string | null }
  | { readonly kind: 'lineup'; readonly matchId: string }
  | { readonly kind: 'matchReport'; readonly matchId: string }
  | {
      readonly kind: 'seasonStatistics';
      readonly teamId: string;
      readonly season: string;
      readonly competition: string | null;
    }
  | { readonly kind: 'playerReport'; readonly reportId: string }
  | { readonly kind: 'playerAnalysis'; readonly playerId: string };

export const teams = {
  format: {
    playersPerSide: 'Players per side',
    periodCount: 'Periods',
    periodMinutes: 'Minutes per period',
    summary: '{{playersPerSide}}v{{playersPerSide}} · {{periodCount}} × {{periodMinutes}} min',
  },
  reportTypes: { match: 'Match', training: 'Training', season: 'Season', general: 'General' },
  evaluations: { 1: 'Needs work', 2: 'Developing', 3: 'Solid', 4: 'Very good', 5: 'Outstanding' },
} as const;

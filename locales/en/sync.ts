export const sync = {
  labels: {
    synced: 'Synced',
    syncing: 'Syncing…',
    offline: 'Offline',
    waiting: '{{count}} waiting',
    refused: '{{count}} not synced',
    failed: 'Not synced',
    signInRequired: 'Sign in to sync',
  },
} as const;

export const sync = {
  labels: {
    synced: 'Synced',
    syncing: 'Syncing…',
    offline: 'Offline',
    waiting: '{{count}} waiting',
    failed: 'Not synced',
    signInRequired: 'Sign in to sync',
  },
  errors: { signInRequired: 'Sign in again to continue.' },
} as const;

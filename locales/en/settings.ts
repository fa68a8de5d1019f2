export const settings = {
  switchWorkspace: 'Switch workspace',
  members: {
    club: 'Club and members',
    personal: 'Members',
    awaiting_one: '{{count}} person is waiting for a team',
    awaiting_other: '{{count}} people are waiting for a team',
  },
  sync: 'Sync',
  shareLinks: 'Shared links',
  subscription: { title: 'Subscription', active: 'Pro', free: 'Free plan' },
  export: {
    title: 'Export my data',
    subtitle: 'Everything on this phone, as one JSON file',
    progress: 'Preparing your file… {{percent}}%',
    incomplete:
      '{{workspace}} hasn’t synced to this phone yet. Open it while online, then export again.',
    fileName: 'Rondobook data',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need a connection to sign in again.',
    otherWorkspace_one:
      '{{count}} change in {{workspace}} hasn’t synced. It stays on this phone until you sign in here and open that workspace.',
    otherWorkspace_other:
      '{{count}} changes in {{workspace}} haven’t synced. They stay on this phone until you sign in here and open that workspace.',
    pending_one:
      '{{count}} change hasn’t synced yet. It stays on this phone, and syncs when you sign in here again.',
    pending_other:
      '{{count}} changes haven’t synced yet. They stay on this phone, and sync when you sign in here again.',
  },
  account: {
    title: 'Account',
    password: 'Set a new password',
    passwordSubtitle: 'We e-mail you a link',
    passwordSent: 'We sent a link to {{email}}.',
  },
  deletion: {
    title: 'Delete account',
    message:
      'This deletes your sign-in, your shared links and your data on this phone. It can’t be undone.',
    workspaces: 'What happens to your workspaces',
    outcomes: {
      deleted: 'Deleted with all its tactics, teams and matches.',
      left: 'You leave. What you made there stays with its admins.',
      blocked: 'Its coaches need an admin. Make someone else an admin first.',
    },
    subscription:
      'A subscription keeps renewing until you cancel it in the App Store or Google Play.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: '{{email}} and its data will be deleted.',
    done: 'Your account was deleted.',
  },
} as const;

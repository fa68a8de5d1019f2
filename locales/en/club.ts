export const club = {
  kinds: { personal: 'Personal', club: 'Club' },
  setup: {
    title: 'Add a workspace',
    displayName: 'Your name',
    displayNameHint: 'Shown on your reports and to the people you work with.',
    clubName: 'Club name',
    code: 'Invite code',
    personal: {
      title: 'Coach on my own',
      description: 'Your own library and teams. Parents can help score.',
      action: 'Start coaching',
    },
    club: {
      title: 'Set up a club',
      description: 'Invite coaches and see every team.',
      action: 'Create club',
    },
    join: {
      title: 'Join with a code',
      description: 'For coaches and parents who were invited.',
      action: 'Join',
    },
  },
  workspaces: {
    title: 'Workspaces',
    message: 'Each workspace has its own library, teams and members.',
    summary: '{{kind}} · {{role}}',
    revoked: 'No longer a member',
    others: 'Your other workspaces',
  },
  removed: {
    title: 'You’re no longer in {{workspace}}',
    message: 'If this is a mistake, ask an admin for a new invite code.',
    pending_one:
      '{{count}} change was never synced. It stays on this phone, and is in your export.',
    pending_other:
      '{{count}} changes were never synced. They stay on this phone, and are in your export.',
    rejoin: 'Join or start a workspace',
    discard: 'Remove from this phone',
    discardTitle: 'Remove {{workspace}} from this phone?',
    discardMessage:
      'Any changes that were never synced will be lost. Export your data first to keep them.',
  },
  members: {
    title: 'Members',
    you: '{{name}} (you)',
    allTeams: 'All teams',
    noTeam: 'No team',
    summary: '{{role}} · {{teams}}',
    ownRole: 'Your role',
    lastAdmin: 'You’re the only admin. To leave, make someone else an admin first.',
    offline: 'Invites and changes to members need a connection.',
    readOnly: 'Admins invite people and set their roles and teams.',
    name: 'Name',
    rename: 'Rename workspace',
    leave: 'Leave this workspace',
    leaveTitle: 'Leave {{workspace}}?',
    leaveMessage:
      'You lose access to its teams. Any tactics, sessions and reports you made here go to an admin.',
    leaveConfirm: 'Leave',
  },
  code: {
    title: 'Invite code',
    message: 'For parents and helpers. They see nothing until an admin gives them a team.',
    unavailable: 'The invite code could not be loaded.',
    shareText:
      'Join {{workspace}} on Rondobook. Sign in, choose “Join with a code” and enter {{code}}',
    rotate: 'New code',
    rotateTitle: 'Replace the invite code?',
    rotateMessage: 'The current code stops working. People who already joined stay members.',
    rotateConfirm: 'Replace code',
  },
  access: {
    role: 'Role',
    teams: 'Teams',
    noTeams: 'There are no teams yet. Add one under Teams, then assign it here.',
    roles: {
      admin: 'Sees every team, and manages members.',
      coach: 'Builds a library, and runs their teams.',
      scorer: 'Sees the schedule and scores matches for their teams.',
    },
  },
  member: {
    saved: 'Role and teams saved for {{name}}.',
    remove: 'Remove from workspace',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose access at once. Their tactics, sessions and reports go to you, and team records stay.',
    removed: '{{name}} was removed.',
  },
  invite: {
    title: 'Invite a coach or scorer',
    emailHint: 'They get a code that works once, for {{dayCount}} days.',
    send: 'Send invite',
    sent: 'Invite sent to {{email}}.',
    pending: 'Invited',
    unavailable: 'Open invites could not be loaded.',
    summary: '{{role}} · code {{code}}',
    revoke: 'Cancel invite',
    revokeLabel: 'Cancel the invite to {{email}}',
    revokeTitle: 'Cancel this invite?',
    revokeMessage: 'The code sent to {{email}} stops working.',
    keep: 'Keep invite',
  },
  noTeam: {
    title: 'You’re in. Your team comes next',
    message:
      'An admin of {{workspace}} now adds you to a team. Its schedule and matches then appear here.',
    check: 'Check again',
  },
  errors: {
    codeFormat: 'An invite code has 8 letters and digits, like K7QM-3XWD.',
    invalidCode: 'That code isn’t valid any more. Check it, or ask for a new one.',
    lastAdmin: '{{workspace}} needs an admin. Make someone else an admin first.',
    memberGone: 'That person is no longer a member.',
  },
} as const;

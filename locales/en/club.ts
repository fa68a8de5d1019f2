export const club = {
  noTeam: {
    title: 'You’re in. Your team comes next',
    message:
      'An admin of {{workspace}} now adds you to a team. Its schedule and matches then appear here.',
  },
  errors: {
    codeFormat: 'An invite code has 8 letters and digits, like K7QM-3XWD.',
    invalidCode: 'That code isn’t valid any more. Check it, or ask for a new one.',
    lastAdmin: '{{workspace}} needs an admin. Make someone else an admin first.',
    memberGone: 'That person is no longer a member.',
  },
} as const;
